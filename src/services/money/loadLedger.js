import { ledgerRepository } from '../../database/repositories/ledgerRepository';
import { getListPeriod } from '../notebooks/getListPeriod';

const ZERO_TOTAL = { incomeMinor: 0, expenseMinor: 0, totalMinor: 0 };

/** Loads the running total, which is in the default `currency`, and the other currencies' totals. */
export async function loadTotals(connection, currency) {
  const totals = await ledgerRepository.listTotals(connection);
  return {
    runningTotal: totals.find(total => total.currency === currency) ?? {
      currency,
      ...ZERO_TOTAL,
    },
    otherTotals: totals.filter(total => total.currency !== currency),
  };
}

async function loadPeriod(connection, timestamp, { currency, ...calendar }) {
  const period = getListPeriod(timestamp, calendar);
  const subtotals = await ledgerRepository.listPeriodTotals(
    connection,
    period,
    currency,
  );
  return { ...period, subtotals };
}

/**
 * Loads one page of entries, newest first. Each has its `period`, whose `subtotals` cover
 * the whole period, one for each currency and the default `currency` first.
 *
 * @param {{cursor: ?object, now: number, weekStartsOn: number, currency: string}} options
 */
export async function loadLedgerPage(connection, { cursor, ...periodOptions }) {
  const page = await ledgerRepository.listPage(connection, cursor);
  const items = [];
  let period = null;
  for (const entry of page.items) {
    if (period === null || entry.at < period.start) {
      period = await loadPeriod(connection, entry.at, periodOptions);
    }
    items.push({ ...entry, period });
  }
  return { ...page, items };
}
