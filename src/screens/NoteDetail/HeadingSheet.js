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
  const [title, setTitle] = useState(note.title);
  const [summary, setSummary] = useState(note.summary);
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
        value={title}
        onChangeText={setTitle}
        characterLimit={TITLE_RULE.maxLength}
        errorMessage={titleError?.message}
      />
      <TextField
        label="Summary"
        placeholder="Optional"
        multiline
        value={summary}
        onChangeText={setSummary}
        characterLimit={SUMMARY_RULE.maxLength}
        errorMessage={summaryError?.message}
      />
    </EditSheet>
  );
}
