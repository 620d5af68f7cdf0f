import { EmptyState } from '../../components/common/EmptyState';
import { PeriodList } from '../../components/note/PeriodList';
import { NOTEBOOK_ICONS } from '../../components/notebook/notebookIcons';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getListPeriod } from '../../services/notebooks/getListPeriod';
import { formatCount } from '../../utils/text';
import { NotebookHeader } from './NotebookHeader';
import { NoteRow } from './NoteRow';

function getWording(notebook, isWithoutAmount) {
  return isWithoutAmount
    ? {
        overline: 'Notes without an amount',
        title: 'All in the ledger',
        message: `Every note in ${notebook.name} has an amount.`,
      }
    : {
        overline: formatCount(notebook.noteCount, 'note'),
        title: 'No notes here yet',
        message: `Notes filed to ${notebook.name} appear here. You can also open any note and tap Move.`,
      };
}

/** A notebook's notes by period, newest first. */
export function NotebookNotes({ notebook, isWithoutAmount }) {
  const { notes, money } = useServices();
  const { weekStartsOn } = useFormatter();
  const now = useNow();
  const query = usePagedQuery(
    ['notebookNotes', notebook.id, isWithoutAmount],
    cursor =>
      isWithoutAmount
        ? money.listNotesWithoutAmount({ cursor })
        : notes.listNotes({ notebookId: notebook.id, cursor }),
  );
  const { overline, title, message } = getWording(notebook, isWithoutAmount);

  return (
    <PeriodList
      query={query}
      getPeriod={note =>
        getListPeriod(note.lastCapturedAt, { now, weekStartsOn })
      }
      renderRow={note => <NoteRow note={note} />}
      dividerInset={16}
      header={<NotebookHeader notebook={notebook} overline={overline} />}
      emptyState={
        <EmptyState
          icon={NOTEBOOK_ICONS[notebook.icon]}
          title={title}
          message={message}
        />
      }
    />
  );
}
