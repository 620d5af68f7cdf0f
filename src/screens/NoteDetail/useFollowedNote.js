import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * Loads a note's detail, and follows it through any number of merges.
 *
 * @returns {{note?: ?object, mergedNoteId: ?string, isError: boolean, refetch: () => void}}
 *   `note` is undefined while loading and null once deleted. `mergedNoteId` is the
 *   note that was shown before the latest merge.
 */
export function useFollowedNote(initialNoteId) {
  const { notes } = useServices();
  const [noteId, setNoteId] = useState(initialNoteId);
  const [mergedNoteId, setMergedNoteId] = useState(null);
  const {
    data: note,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['note', noteId],
    queryFn: () => notes.getNote(noteId),
    placeholderData: keepPreviousData,
  });

  if (note && note.id !== noteId) {
    setMergedNoteId(noteId);
    setNoteId(note.id);
  }
  return { note, mergedNoteId, isError, refetch };
}
