import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../hooks/useSettings';

/** The query for `{runningTotal, otherTotals}`. It follows the default currency. */
export function useMoneyTotalsQuery() {
  const { money } = useServices();
  const { currency } = useSettings();
  return useQuery({
    queryKey: ['moneyTotals', currency],
    queryFn: money.getTotals,
  });
}
