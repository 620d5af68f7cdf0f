import { postJson } from './postJson';

const mockSendRequest = jest.fn();

// React Native's XMLHttpRequest follows a redirect itself, which Node's transport cannot reproduce.
jest.mock('axios', () => ({
  create: () => ({ request: options => mockSendRequest(options) }),
}));

test('nothing is posted after the phone followed the preflight to plain HTTP', async () => {
  mockSendRequest.mockResolvedValue({
    status: 200,
    request: { responseURL: 'http://ai.example.com/v1/chat/completions' },
  });

  const posting = postJson(
    { url: 'https://ai.example.com/v1/chat/completions', key: 'key' },
    { text: 'note' },
  );

  await expect(posting).rejects.toMatchObject({ code: 'redirected' });
  expect(mockSendRequest.mock.calls).toEqual([
    [{ method: 'OPTIONS', url: 'https://ai.example.com/v1/chat/completions' }],
  ]);
});
