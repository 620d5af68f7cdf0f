import { abbreviateEndpointUrl, parseEndpointUrl } from './endpointUrl';

const STANDARD_URL = 'https://ai.example.com/v1/chat/completions';

test.each([
  ['ai.example.com', STANDARD_URL],
  [' AI.Example.com/ ', STANDARD_URL],
  ['Https://ai.example.com:443', STANDARD_URL],
  ['ai.example.com/v1/', STANDARD_URL],
  ['ai.example.com/v1/chat/completions/', STANDARD_URL],
  ['https://ai.example.com/#/chat', STANDARD_URL],
  ['ai.example.com:8443', 'https://ai.example.com:8443/v1/chat/completions'],
  ['example.com/Llama', 'https://example.com/Llama/v1/chat/completions'],
  ['example.com/api/v2', 'https://example.com/api/v2/chat/completions'],
  [
    'example.com/api/chat/completions',
    'https://example.com/api/chat/completions',
  ],
  ['ai.example.com/v1?team=a', `${STANDARD_URL}?team=a`],
  ['192.0.2.7:8443', 'https://192.0.2.7:8443/v1/chat/completions'],
  ['[2001:db8::7]:8443', 'https://[2001:db8::7]:8443/v1/chat/completions'],
])('parseEndpointUrl reads %j as %s', (address, expectedUrl) => {
  expect(parseEndpointUrl(address, ['https'])).toBe(expectedUrl);
});

test.each([
  '',
  'my server',
  'https://',
  'https:/ai.example.com',
  'ftp://ai.example.com',
  'ai..example.com',
  'ai.example.com:99999',
  'user:password@ai.example.com',
])('parseEndpointUrl refuses %j', address => {
  expect(() => parseEndpointUrl(address, ['https'])).toThrow(
    'should look like',
  );
});

test('parseEndpointUrl refuses plain HTTP when only HTTPS is allowed', () => {
  expect(() => parseEndpointUrl('HTTP://ai.example.com', ['https'])).toThrow(
    'must start with https://',
  );
});

test.each([
  [STANDARD_URL, 'ai.example.com'],
  ['http://127.0.0.1:8080/v1/chat/completions', 'http://127.0.0.1:8080'],
  [
    'https://example.com/v2/v1/chat/completions',
    'example.com/v2/v1/chat/completions',
  ],
])(
  'abbreviateEndpointUrl shortens %s to %s, which parses back',
  (url, expectedAddress) => {
    expect(abbreviateEndpointUrl(url)).toBe(expectedAddress);
    expect(parseEndpointUrl(expectedAddress, ['https', 'http'])).toBe(url);
  },
);
