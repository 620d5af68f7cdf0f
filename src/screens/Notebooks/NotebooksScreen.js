import { useScrollToTop } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useMoneyTotalsQuery } from '../../components/money/useMoneyTotalsQuery';
import { NewNotebookButton } from '../../components/notebook/NewNotebookButton';
import { NotebookSheet } from '../../components/notebook/NotebookSheet';
import { useNotebooksQuery } from '../../components/notebook/useNotebookQueries';
import { SCREEN_MARGIN } from '../../theme/layout';
import { sumBy } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { ExpensesCard } from './ExpensesCard';
import { NotebookGrid } from './NotebookGrid';

export function NotebooksScreen({ navigation }) {
  const notebooksQuery = useNotebooksQuery();
  const totalsQuery = useMoneyTotalsQuery();
  const [isCreating, setIsCreating] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const unloadedQuery = [notebooksQuery, totalsQuery].find(
    query => !query.data,
  );
  const noteCount = sumBy(
    notebooksQuery.data ?? [],
    notebook => notebook.noteCount,
  );
  const openNotebook = notebook =>
    navigation.navigate('NotebookDetail', { notebookId: notebook.id });

  return (
    <Screen>
      <ScreenHeader
        overline={unloadedQuery ? 'Notes' : formatCount(noteCount, 'note')}
        title="Your"
        accent="notebooks"
        hasDivider={isScrolled}
      >
        <NewNotebookButton onPress={() => setIsCreating(true)} />
      </ScreenHeader>
      <ScrollView
        ref={scrollRef}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {unloadedQuery ? (
          <LoadingState
            isError={unloadedQuery.isError}
            onRetry={unloadedQuery.refetch}
          />
        ) : (
          <>
            <ExpensesCard
              {...totalsQuery.data}
              onPress={() => navigation.navigate('Ledger')}
            />
            {noteCount === 0 && (
              <Notice
                tone="primary"
                icon={Sparkles}
                title="Nothing filed yet"
                message="Your notes will appear here."
                action={{
                  label: 'Add a note',
                  onPress: () => navigation.navigate('Home'),
                }}
              />
            )}
            <NotebookGrid
              notebooks={notebooksQuery.data}
              onOpen={openNotebook}
            />
          </>
        )}
      </ScrollView>
      {isCreating && (
        <NotebookSheet
          onCreated={openNotebook}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, padding: SCREEN_MARGIN, paddingTop: 4 },
});
