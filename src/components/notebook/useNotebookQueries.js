import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

/** The query for all notebooks, with their note counts. */
export function useNotebooksQuery() {
  const { notebooks } = useServices();
  return useQuery({
    queryKey: ['notebooks'],
    queryFn: notebooks.listNotebooks,
  });
}

/** The query for one notebook, with its note count. It does not run without a `notebookId`. */
export function useNotebookQuery(notebookId) {
  const { notebooks } = useServices();
  return useQuery({
    queryKey: ['notebook', notebookId],
    queryFn: () => notebooks.getNotebook(notebookId),
    enabled: notebookId !== undefined,
  });
}
