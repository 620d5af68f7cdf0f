const { format } = require('util');

const messages = [];

for (const method of ['error', 'warn']) {
  console[method] = (...parameters) => messages.push(format(...parameters));
}

// A warning from React or a library fails the test that caused it.
afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output !== '') {
    throw new Error(`Unexpected console output:\n${output}`);
  }
});
