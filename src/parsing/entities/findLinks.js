import { FUNCTION_WORDS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { findLinkCandidates } from './linkCandidates';

const GENERIC_DOMAINS = createWordSet('com org net edu gov');
// Endings that are neither everyday words ("bank.no answer") nor file types ("notes.md").
const UNAMBIGUOUS_DOMAINS = new Set([
  ...GENERIC_DOMAINS,
  ...createWordSet(`
    io co ai app dev info biz xyz tv fm gg ly mil int mobi wiki tech blog fyi
    us uk eu de fr es nl ch se dk fi ie pt cz gr hu ro ru ua tr ca mx br ar cl au nz jp cn kr
    tw hk sg za ng ke il ae
  `),
]);
const FILE_EXTENSIONS = createWordSet('md py sh rs pl cc zip mov java');
// After one of these, any other ending counts too: "try notion.so".
const LINK_CUES = createWordSet('visit try site website link url homepage');
const MAIL_PROVIDERS = createWordSet(
  'gmail hotmail outlook yahoo icloud aol protonmail',
);
const EMAIL_CUES = createWordSet('email mail emailed');

const WEB_SCHEME = /^https?:\/\//i;
const ANY_SCHEME = /^[a-z]+:(?!\d)/i;
const HOST = /^(?:(?![-_])[^.]*[^._-]\.)+(?:[^._]{2,}|\d)$|^localhost$/;

function getHost(address) {
  const [authority] = address.replace(WEB_SCHEME, '').split(/[/?#]/);
  return authority.slice(authority.indexOf('@') + 1).split(':')[0];
}

function isCertainLink(address) {
  const host = getHost(address);
  const labels = host.toLowerCase().split('.');
  const ending = host.slice(host.lastIndexOf('.') + 1);
  return (
    address.includes('/') ||
    labels[0] === 'www' ||
    labels.slice(1).some(label => GENERIC_DOMAINS.has(label)) ||
    (labels.length > 2 && labels[labels.length - 2] === 'co') ||
    // A capitalized ending opens a sentence whose space is missing.
    UNAMBIGUOUS_DOMAINS.has(
      host === host.toUpperCase() ? ending.toLowerCase() : ending,
    )
  );
}

function isAnnouncedLink({ address, precedingWords }) {
  const ending = getHost(address).split('.').pop();
  return (
    !FILE_EXTENSIONS.has(ending) &&
    ending === ending.toLowerCase() &&
    precedingWords.slice(0, 2).some(word => LINK_CUES.has(word))
  );
}

/** "jo at gmail dot com", "jo dot lee at example dot org", "her email is jo at example.org" */
function isSpokenEmailDomain({ address, precedingWords }) {
  const [preposition, name, ...earlierWords] = precedingWords;
  if (
    preposition !== 'at' ||
    !name ||
    FUNCTION_WORDS.has(name) ||
    address.includes('/')
  ) {
    return false;
  }
  return (
    MAIL_PROVIDERS.has(address.toLowerCase().split('.')[0]) ||
    earlierWords[0] === 'dot' ||
    earlierWords.slice(0, 6).some(word => EMAIL_CUES.has(word))
  );
}

function isWebLink(candidate) {
  const { address } = candidate;
  const hasOtherScheme = ANY_SCHEME.test(address) && !WEB_SCHEME.test(address);
  return (
    !hasOtherScheme &&
    HOST.test(getHost(address)) &&
    (isCertainLink(address) || isAnnouncedLink(candidate)) &&
    !isSpokenEmailDomain(candidate)
  );
}

/** Returns the written and spoken web links in `text`, in order, as `{start, end, value}`. */
export function findLinks(text, tokens) {
  return findLinkCandidates(text, tokens)
    .filter(isWebLink)
    .map(({ start, end, address }) => ({
      start,
      end,
      value: WEB_SCHEME.test(address) ? address : `https://${address}`,
    }));
}
