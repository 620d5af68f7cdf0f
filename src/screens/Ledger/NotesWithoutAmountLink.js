import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { TouchableRow } from '../../components/common/TouchableRow';
import { EXPENSES_NOTEBOOK_ID } from '../../constants/notebooks';
import { useServices } from '../../context/ServicesContext';
import { CARD_GAP, radii, SCREEN_MARGIN } from '../../theme/layout';
import { formatCount } from '../../utils/text';

/** Leads to the notes in Expenses that have no row in the ledger. Renders nothing when there are none. */
export function NotesWithoutAmountLink() {
  const { money } = useServices();
  const navigation = useNavigation();
  const { data: noteCount } = useQuery({
    queryKey: ['noteWithoutAmountCount'],
    queryFn: money.countNotesWithoutAmount,
  });

  if (!noteCount) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <TouchableRow
        onPress={() =>
          navigation.navigate('NotebookDetail', {
            notebookId: EXPENSES_NOTEBOOK_ID,
            isWithoutAmount: true,
          })
        }
        style={styles.row}
      >
        <Icon icon={StickyNote} color="primary" />
        <AppText weight="medium" style={styles.label}>
          {`${formatCount(noteCount, 'note')} without an amount`}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </TouchableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: CARD_GAP,
    borderRadius: radii.control,
  },
  row: { padding: 13, paddingLeft: 16 },
  label: { flex: 1 },
});
