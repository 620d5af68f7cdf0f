import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { LoadingState } from '../../components/common/LoadingState';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { useNotebookQuery } from '../../components/notebook/useNotebookQueries';
import { NotebookMenu } from './NotebookMenu';
import { NotebookNotes } from './NotebookNotes';

/** The ledger opens Expenses with the route parameter `isWithoutAmount`, for the notes that it has no row for. */
export function NotebookDetailScreen({ navigation, route }) {
  const { notebookId, isWithoutAmount = false } = route.params;
  const { data: notebook, isError, refetch } = useNotebookQuery(notebookId);

  return (
    <Screen>
      <NavigationBar
        actions={
          notebook && (
            <>
              <IconButton
                icon={Search}
                accessibilityLabel="Search this notebook"
                onPress={() => navigation.navigate('Search', { notebookId })}
              />
              {!notebook.isSystem && <NotebookMenu notebook={notebook} />}
            </>
          )
        }
      />
      {notebook === undefined && (
        <LoadingState isError={isError} onRetry={refetch} />
      )}
      {notebook === null && (
        <EmptyState
          icon={Inbox}
          title="Notebook deleted"
          message="Its notes are in Inbox."
        />
      )}
      {notebook && (
        <NotebookNotes notebook={notebook} isWithoutAmount={isWithoutAmount} />
      )}
    </Screen>
  );
}
