import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { escapeMarkdown } from './escapeMarkdown';

const markdown = new MarkdownIt({ html: true });

const SYNTAX = [
  ...'\\`*_[]()<>#|~$&!-+=:. a',
  '1.',
  '2)',
  '---',
  '```',
  '<b>',
  '&amp;',
  '[a](b)',
  '[a]: b',
];

const lineArbitrary = fc
  .array(fc.constantFrom(...SYNTAX), { minLength: 1 })
  .map(parts => parts.join('').trim())
  .filter(line => line !== '');

test('any mix of Markdown syntax renders as one paragraph of the same text', () => {
  const property = fc.property(
    fc.array(lineArbitrary, { minLength: 1 }),
    lines => {
      const expectedHtml = `<p>${lines.map(markdown.utils.escapeHtml).join('<br>\n')}</p>\n`;

      expect(markdown.render(escapeMarkdown(lines.join('\n')))).toBe(
        expectedHtml,
      );
    },
  );

  fc.assert(property, { seed: 20270113, numRuns: 500 });
});

test('an indented line does not become a code block', () => {
  expect(markdown.render(escapeMarkdown('one\n\n    two'))).toBe(
    '<p>one</p>\n<p>two</p>\n',
  );
});

test('ordinary punctuation is left alone', () => {
  const text = '3.5 miles (round-trip), then: "lunch"!';

  expect(escapeMarkdown(text)).toBe(text);
});
