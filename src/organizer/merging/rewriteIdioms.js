const PARTICIPLE = '(\\w{2,}[^e ]ed|done|cut|sent|paid)';

/** Applied in order: the first ones remove wording that precedes the verb. */
const REWRITES = [
  [/^(?:(?:i|we|i'm|we're|i've|we've|are|am|still|really|just) )+/, ''],
  [/^(?:(?:want|forgot|keep \w+ing|going|try|time) to|haven't|didn't) /, ''],
  [/^(?:go (?:and )?(?!to |for )|(?:start|finish|keep) (?=\w+ing ))/, ''],
  [/^(?:make sure|let's|maybe) /, ''],
  [/^(?:don't forget|remember) (?:the )?/, 'the '],
  [/^(?:used|finished|down to) (?:up )?the last (?:of )?/, 'buy '],
  [/^(?:nearly |almost |all |run |ran |running )?(?:out of|low on) /, 'buy '],
  [/^(?:there's no|no more|no(?= .+ left\b)) (.+?)(?: left\b|$)/, 'buy $1'],
  [/^(?:stock up on |pick up (?=an? |some |more |new ))/, 'buy '],
  [/^(?:add|put) (.+) (?:to|on) \w+ (?:shopping |grocery )?list\b/, 'buy $1'],
  [/^pick (?:up |(.+?) up\b)/, 'collect $1'],
  [/\b(?:pick(?:ing|ed) up|pick-?up)\b/, 'collecting'],
  [/^get rid of /, 'cancel '],
  [/^give (.+?) a (call|ring|wash|clean)\b/, '$2 $1'],
  [/^(?:take|bring|give|send) (.*?)\bback\b/, 'return $1'],
  [/^(?:get back to|write back to) /, 'reply '],
  [/^(?:reach out to|follow up with|get in touch with) /, 'contact '],
  [/^send (.*?)\ban? (text|email|message)\b/, '$2 $1'],
  [new RegExp(`^(?:get|have) (?!some )(.{4,}?) ${PARTICIPLE}\\b`), '$2 $1'],
  [
    /^(.+?) needs? (?:to be |an? (?=\w+\.?$))?(\w+ing|\w+ed|wash|clean)\b/,
    '$2 $1',
  ],
  [
    /^(?:make|get|need|set up) (?=.*\b(?:appointment|appt|reservation))/,
    'book ',
  ],
  [/^(?:work on|sort out|deal with|figure out|fill (?:in|out)) /, 'do '],
  [/^(?:hand|turn) in /, 'submit '],
  [/^look (?:at|for|into|up) /, 'find '],
  [/^(?:put|take) (.*?)\bout\b/, 'take $1'],
  [/^go to /, 'visit '],
  [/'s \w+ing (?=up|out|low|down|again)/, ' is '],
  [/\brunning (?:out|low)\b/, ''],
  [/(day|tomorrow|tonight|week|month|year)'s\b/, '$1'],
  [/\bon (?:the|my) way(?: home| back| to \w+)?/, ''],
  [/\b(?:at|from) the (?:store|shops?|supermarket)\b/, ''],
  [
    /\b(?:bag|bottle|box|can|jar|pack|packet|pint|liter|litre|gallon)s? of /,
    '',
  ],
];

/** Rewrites lowercase `text` as a plain verb and its object: "we're out of tea" gives "buy tea". */
export function rewriteIdioms(text) {
  return REWRITES.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    text,
  );
}
