import { createActionUrl } from './createActionUrl';

test.each([
  ['call', '+1 555 0100 123', 'ios', 'tel:+15550100123'],
  ['call', '555-0142#;ext=', 'android', 'tel:5550142'],
  ['text', '(555) 010-0123', 'ios', 'sms:5550100123'],
  [
    'navigate',
    'Ben & Jerry’s #2',
    'ios',
    'maps://?q=Ben%20%26%20Jerry%E2%80%99s%20%232',
  ],
  [
    'navigate',
    'Café 18, Oak St?',
    'android',
    'geo:0,0?q=Caf%C3%A9%2018%2C%20Oak%20St%3F',
  ],
  [
    'openLink',
    'http://example.com/a%20b?c=d',
    'ios',
    'http://example.com/a%20b?c=d',
  ],
  [
    'openLink',
    'HTTPS://example.com/Path',
    'android',
    'https://example.com/Path',
  ],
])(
  '%s of "%s" on %s gives the expected URL',
  (type, value, platform, expectedUrl) => {
    expect(createActionUrl({ type, value, platform })).toBe(expectedUrl);
  },
);

test.each([
  'ftp://example.com',
  'file:///notes.txt',
  'saykeep://record',
  'intent://x#https://example.com',
])('openLink rejects %s', value => {
  expect(() =>
    createActionUrl({ type: 'openLink', value, platform: 'android' }),
  ).toThrow('Only web links can be opened.');
});
