import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../../components/common/EmptyState';
import { truncateText } from '../../utils/text';

const MAX_QUOTED_QUERY_LENGTH = 40;

/** Inside a `notebook`, it offers to search all notes instead. */
export function NoResults({ query, notebook, onSearchAll }) {
  const quotedQuery = `“${truncateText(query, MAX_QUOTED_QUERY_LENGTH)}”`;
  return (
    <EmptyState
      icon={SearchX}
      title="No notes found"
      message={
        notebook
          ? `Nothing in ${notebook.name} matches ${quotedQuery}.`
          : `Nothing matches ${quotedQuery}.\nTry another word from the note.`
      }
      action={notebook && { label: 'Search all notes', onPress: onSearchAll }}
    />
  );
}
