import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../hooks/useFormatter';
import { KEEP_SCROLL_OFFSET, SCREEN_MARGIN } from '../../theme/layout';
import { groupBy } from '../../utils/collections';
import { CardSegment } from '../common/CardSegment';
import { LoadingState } from '../common/LoadingState';
import { SectionLabel } from '../common/SectionLabel';

function getPeriodLabel({ kind, start }, { formatMonth }) {
  return {
    thisWeek: 'This week',
    lastWeek: 'Last week',
    partialMonth: `Earlier in ${formatMonth(start)}`,
    month: formatMonth(start),
  }[kind];
}

/** Flattens `items` into cells: each period's header, then its rows. */
function createCells(items, getPeriod) {
  const groups = groupBy(items, item => getPeriod(item).start);
  return [...groups].flatMap(([start, periodItems]) => [
    {
      type: 'header',
      key: `period-${start}`,
      period: getPeriod(periodItems[0]),
    },
    ...periodItems.map((item, index) => ({
      type: 'row',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === periodItems.length - 1,
    })),
  ]);
}

/**
 * A paged list with one card for each period.
 *
 * @param {object} props
 * @param {object} props.query From `usePagedQuery`, newest first.
 * @param {(item: object) => import('../../services/notebooks/getListPeriod').ListPeriod} props.getPeriod
 * @param {(period: object) => string} [props.getPeriodDetail] Shown at the right of a period's label.
 */
export function PeriodList({
  query,
  getPeriod,
  getPeriodDetail,
  renderRow,
  dividerInset,
  header,
  emptyState,
}) {
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const contentStyle = { paddingBottom: insets.bottom + SCREEN_MARGIN };

  function renderCell({ item: { type, period, item, isFirst, isLast } }) {
    return type === 'header' ? (
      <SectionLabel
        label={getPeriodLabel(period, formatter)}
        detail={getPeriodDetail?.(period)}
      />
    ) : (
      <CardSegment
        isFirst={isFirst}
        isLast={isLast}
        dividerInset={dividerInset}
      >
        {renderRow(item)}
      </CardSegment>
    );
  }

  if (!query.data) {
    return <LoadingState isError={query.isError} onRetry={query.refetch} />;
  }
  // FlashList cannot center an empty state in the space below its header.
  if (query.data.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.emptyContent, contentStyle]}>
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={createCells(query.data, getPeriod)}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      renderItem={renderCell}
      ListHeaderComponent={header}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
