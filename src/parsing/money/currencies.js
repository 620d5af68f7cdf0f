import {
  createWordMap,
  createWordSet,
  parseWordList,
} from '../tokens/wordLists';

// Codes that are also English words (TRY, RUB, PEN, ALL) are left out.
const ISO_CODES = parseWordList(`
  USD EUR GBP JPY CNY INR CAD AUD NZD SGD HKD CHF SEK NOK DKK PLN CZK HUF MXN BRL ZAR
  AED SAR ILS KRW THB IDR MYR VND NGN KES PKR TWD UAH
`);

// A name that several currencies share lists the most likely one first.
const CODES_BY_NAME = createWordMap([
  [
    parseWordList(
      'USD CAD AUD NZD SGD HKD TWD JMD TTD BBD BSD BZD FJD NAD XCD',
    ),
    '$ dollar dollars buck bucks',
  ],
  [['EUR'], '€ euro euros'],
  [['GBP'], '£ quid pence sterling'],
  [['GBP', 'EGP'], 'pound pounds'],
  [['JPY', 'CNY'], '¥'],
  [['JPY'], 'yen'],
  [['CNY'], 'yuan rmb renminbi'],
  [['INR', 'PKR', 'LKR', 'NPR'], '₹ rs rupee rupees'],
  [['MXN', 'ARS', 'CLP', 'COP', 'PHP'], 'peso pesos'],
  [['CHF'], 'franc francs'],
  [['SEK', 'NOK', 'DKK', 'ISK'], 'kr krona kronor'],
  [['NOK', 'DKK'], 'krone kroner'],
  [['PLN'], 'zł zloty zlotys'],
  [['BRL'], 'reais'],
  [['ZAR'], 'rand'],
  [['AED', 'MAD'], 'dirham dirhams'],
  [['ILS'], '₪ shekel shekels'],
  [['KRW'], '₩'],
  [['THB'], 'baht'],
  [['TRY'], '₺ lira'],
  [['RUB'], '₽ ruble rubles roubles'],
  [['NGN'], '₦ naira'],
  [['PHP'], '₱'],
  [['MYR'], 'ringgit'],
  [['IDR'], 'rupiah'],
  [['HUF'], 'forint forints'],
  ...ISO_CODES.map(code => [[code], code.toLowerCase()]),
]);

/** The currency that "Canadian" selects in "Canadian dollars", or "C" in "C$". */
export const CURRENCY_BY_QUALIFIER = createWordMap([
  ['USD', 'us american'],
  ['CAD', 'c ca canadian'],
  ['AUD', 'a au australian aussie'],
  ['NZD', 'nz'],
  ['SGD', 's singapore'],
  ['HKD', 'hk'],
  ['BRL', 'r brazilian'],
  ['MXN', 'mx mexican'],
  ['PHP', 'philippine'],
  ['GBP', 'british'],
  ['CHF', 'swiss'],
  ['JPY', 'japanese'],
  ['CNY', 'chinese'],
  ['INR', 'indian'],
  ['SEK', 'swedish'],
  ['NOK', 'norwegian'],
  ['DKK', 'danish'],
]);

export const MINOR_UNIT_WORDS = createWordSet('cent cents ¢ pence');

export function isCurrencyName(word) {
  return CODES_BY_NAME.has(word);
}

/** Returns the ISO code for `name`, preferring `defaultCurrency` when it goes by that name or `name` is unknown. */
export function getCurrencyCode(name, defaultCurrency) {
  const codes = CODES_BY_NAME.get(name);
  return !codes || codes.includes(defaultCurrency) ? defaultCurrency : codes[0];
}
