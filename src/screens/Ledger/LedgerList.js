import { startOfWeek } from 'date-fns/startOfWeek';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { BADGE_ROW_TEXT_INSET } from '../../components/common/BadgeRow';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { formatTotals } from '../../components/money/formatTotals';
import { useMoneyTotalsQuery } from '../../components/money/useMoneyTotalsQuery';
import { PeriodList } from '../../components/note/PeriodList';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { LedgerRow } from './LedgerRow';
import { LedgerTotals } from './LedgerTotals';
import { NotesWithoutAmountLink } from './NotesWithoutAmountLink';

/** The totals, then every entry by period. */
export function LedgerList({ onAdd, onEdit }) {
  const { money } = useServices();
  const formatter = useFormatter();
  const totalsQuery = useMoneyTotalsQuery();
  // The periods shift when a new week starts.
  const weekStart = startOfWeek(useNow(), {
    weekStartsOn: formatter.weekStartsOn,
  });
  const entriesQuery = usePagedQuery(['ledger', weekStart], cursor =>
    money.listEntries({ cursor }),
  );

  if (!totalsQuery.data) {
    return (
      <LoadingState
        isError={totalsQuery.isError}
        onRetry={totalsQuery.refetch}
      />
    );
  }
  return (
    <PeriodList
      query={entriesQuery}
      getPeriod={entry => entry.period}
      getPeriodDetail={period => formatTotals(period.subtotals, formatter)}
      renderRow={entry => (
        <LedgerRow entry={entry} onEdit={() => onEdit(entry)} />
      )}
      dividerInset={BADGE_ROW_TEXT_INSET}
      header={
        <>
          <LedgerTotals {...totalsQuery.data} />
          <NotesWithoutAmountLink />
        </>
      }
      emptyState={
        <EmptyState
          icon={Wallet}
          title="No amounts yet"
          message="Say “taxi, 45” or “salary 1000” in any note, and it adds up here."
          action={{ label: 'Add an amount', icon: Plus, onPress: onAdd }}
        />
      }
    />
  );
}
