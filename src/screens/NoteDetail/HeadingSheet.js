import { useState } from 'react';
import { TextField } from '../../components/common/TextField';
import { useServices } from '../../context/ServicesContext';
import { SUMMARY_RULE, TITLE_RULE } from '../../services/notes/noteHeading';
import { sanitizeLine } from '../../utils/text';
import { findTextError } from '../../utils/validateText';
import { EditSheet } from './EditSheet';

/** Edits a note's title and summary. */
export function HeadingSheet({ note, onClose }) {
  const { notes } = useServices();
  // A field that the user has not changed follows a late organizer result or a merge.
  const [changes, setChanges] = useState({});
  const { title, summary } = { ...note, ...changes };
  const titleError = findTextError(sanitizeLine(title), TITLE_RULE);
  const summaryError = findTextError(sanitizeLine(summary), SUMMARY_RULE);

  return (
    <EditSheet
      title="Edit"
      accent="note"
      isValid={!titleError && !summaryError}
      hasChanges={title !== note.title || summary !== note.summary}
      onSave={() => notes.updateHeading(note.id, { title, summary })}
      onClose={onClose}
    >
      <TextField
        label="Title"
        autoFocus
        returnKeyType="done"
        value={title}
        onChangeText={text => setChanges({ ...changes, title: text })}
        characterLimit={TITLE_RULE.maxLength}
        errorMessage={titleError?.message}
      />
      <TextField
        label="Summary"
        placeholder="Optional"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={summary}
        onChangeText={text => setChanges({ ...changes, summary: text })}
        characterLimit={SUMMARY_RULE.maxLength}
        errorMessage={summaryError?.message}
      />
    </EditSheet>
  );
}
