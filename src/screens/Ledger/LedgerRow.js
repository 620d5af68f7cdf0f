import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BADGE_ROW_TEXT_INSET } from '../../components/common/BadgeRow';
import { IconButton } from '../../components/common/IconButton';
import { Touchable } from '../../components/common/Touchable';
import { AmountText } from '../../components/money/AmountText';
import { useSignFlip } from '../../components/money/useSignFlip';
import { NotebookBadge } from '../../components/notebook/NotebookBadge';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

/** An entry of the ledger. Its label opens the note, and its amount calls `onEdit`. */
export function LedgerRow({ entry, onEdit }) {
  const navigation = useNavigation();
  const now = useNow();
  const { formatDay, formatSignedMoney } = useFormatter();
  const isLargeText = useIsLargeText();
  const flipButtonProps = useSignFlip(entry);
  const { label, currency, notebook, noteId } = entry;
  const signedAmountMinor = entry.sign * entry.amountMinor;
  const day = formatDay(entry.at, now);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${label}, ${day}, ${notebook.name}`}
        onPress={() => navigation.navigate('NoteDetail', { noteId })}
        style={[styles.summary, isLargeText && styles.fullWidthSummary]}
      >
        <NotebookBadge notebook={notebook} />
        <View style={styles.text}>
          <AppText variant="label">{label}</AppText>
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={isLargeText ? 2 : 1}
          >
            {`${day} · ${notebook.name}`}
          </AppText>
        </View>
      </Touchable>
      <View style={[styles.controls, isLargeText && styles.fullWidthControls]}>
        <Touchable
          accessibilityLabel={`Edit amount, ${formatSignedMoney(signedAmountMinor, currency)}`}
          onPress={onEdit}
          style={styles.amount}
        >
          <AmountText
            variant="label"
            align="right"
            isTabular
            signedAmountMinor={signedAmountMinor}
            currency={currency}
          />
        </Touchable>
        <IconButton color="textSecondary" iconSize={16} {...flipButtonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The controls wrap below the label when they would leave it less than its basis.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  summary: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 4,
  },
  fullWidthSummary: {
    flexBasis: '100%',
    alignItems: 'flex-start',
    paddingTop: 12,
    paddingRight: 14,
    paddingBottom: 0,
  },
  text: { flex: 1 },
  controls: { flexShrink: 1, flexDirection: 'row' },
  fullWidthControls: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingLeft: BADGE_ROW_TEXT_INSET,
    paddingBottom: 8,
  },
  amount: { flexShrink: 1, justifyContent: 'center', minWidth: MIN_TOUCH_SIZE },
});
