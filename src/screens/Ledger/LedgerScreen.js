import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { MoneyEntrySheet } from '../../components/money/MoneyEntrySheet';
import { EXPENSES_NOTEBOOK_ID } from '../../constants/notebooks';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { LedgerList } from './LedgerList';

/** A larger title does not fit between the buttons on a small phone. */
const MAX_TITLE_FONT_SCALE = 1.4;

export function LedgerScreen({ navigation }) {
  const [isAdding, setIsAdding] = useState(false);
  const [editedEntry, setEditedEntry] = useState(null);
  const startAdding = () => setIsAdding(true);

  return (
    <Screen>
      <NavigationBar
        actions={
          <>
            <IconButton
              icon={Plus}
              accessibilityLabel="Add amount"
              onPress={startAdding}
            />
            <IconButton
              icon={Search}
              accessibilityLabel="Search this notebook"
              onPress={() =>
                navigation.navigate('Search', {
                  notebookId: EXPENSES_NOTEBOOK_ID,
                })
              }
            />
          </>
        }
      >
        <AppText
          variant="headline"
          align="center"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          Expenses
        </AppText>
      </NavigationBar>
      <LedgerList onAdd={startAdding} onEdit={setEditedEntry} />
      {isAdding && <MoneyEntrySheet onClose={() => setIsAdding(false)} />}
      {editedEntry && (
        <MoneyEntrySheet
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Balances the second action, so that the title is centered on the screen.
  title: { marginLeft: MIN_TOUCH_SIZE },
});
