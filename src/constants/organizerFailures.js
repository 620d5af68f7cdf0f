/** Why an organizer gave no result, by the code that a note stores, with what the user can do. */
export const ORGANIZER_FAILURE_MESSAGES = {
  offline: 'You’re offline. Reconnect to use your server.',
  timeout:
    'The server took too long to answer. Try again, or use a faster model.',
  unreachable:
    'The server couldn’t be reached. Check its address, and that it’s running.',
  notConfigured: 'No server is set up yet. Add its address in Settings.',
  invalidAddress: 'The server’s address should look like ai.example.com.',
  insecureAddress:
    'The server’s address must start with https://, so that your notes stay private.',
  redirected:
    'The server’s address redirects to another one. Enter that address instead.',
  notFound: 'The server doesn’t know this address or model. Check both.',
  unauthorized: 'The server didn’t accept your key. Enter it again.',
  rateLimited: 'The server is busy. Try again in a minute.',
  unavailable: 'The server isn’t ready yet. Try again in a minute.',
  tooLarge:
    'This is more text than the server takes. Raise its context size, or organize on this phone.',
  badRequest:
    'The server turned the request down. Check the model’s name, and that the server is up to date.',
  serverError:
    'The server had a problem. Check that it’s running, then try again.',
  refused: 'The AI declined to answer. Try organizing on this phone instead.',
  truncated:
    'The server’s answer was cut short. Try a model that takes longer texts.',
  malformed:
    'The server’s answer couldn’t be read. Check the address and the model.',
  cancelled: 'Stopped, because AI organizing was changed in Settings.',
  unexpected: 'Something went wrong. Try again.',
};
