/** Why an organizer gave no result, by the code that a note stores, with what the user can do. */
export const ORGANIZER_FAILURE_MESSAGES = {
  offline: 'You’re offline. Reconnect to use your server.',
  timeout:
    'The server took too long to answer. Try again, or use a faster model.',
  unreachable: 'The server couldn’t be reached. Check its address in Settings.',
  notConfigured: 'No server is set up yet. Add its address in Settings.',
  unauthorized: 'The server didn’t accept your key. Check it in Settings.',
  rateLimited: 'The server is busy. Try again in a minute.',
  serverError:
    'The server had a problem. Check that it’s running, then try again.',
  refused: 'The AI declined to answer. Try organizing on this phone instead.',
  truncated:
    'The server’s answer was cut short. Try a model that takes longer texts.',
  malformed:
    'The server’s answer couldn’t be read. Check the model in Settings.',
  cancelled: 'Stopped, because AI organizing was changed in Settings.',
  unexpected: 'Something went wrong. Try again.',
};
