import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { MenuSheet } from '../../components/common/MenuSheet';
import { Screen } from '../../components/common/Screen';
import { ReminderSheet } from '../../components/reminder/ReminderSheet';
import { CARD_GAP, MIN_TOUCH_SIZE } from '../../theme/layout';
import { ActionChips } from './ActionChips';
import { AddButtons } from './AddButtons';
import { AddToNoteDock } from './AddToNoteDock';
import { Checklist } from './Checklist';
import { DoneToggle } from './DoneToggle';
import { NoteHeading } from './NoteHeading';
import { NoteNotices } from './NoteNotices';
import { NoteToolbar } from './NoteToolbar';
import { PhotoGrid } from './PhotoGrid';
import { ReminderAndMoneyCard } from './ReminderAndMoneyCard';
import { Timeline } from './Timeline';
import { usePhotoPicker } from './usePhotoPicker';

/** The screen of a loaded note. Each section appears only when the note has something for it. */
export function NoteContent({ note, mergedNoteId }) {
  const photoPicker = usePhotoPicker(note);
  const [isAddingReminder, setIsAddingReminder] = useState(false);
  const [hasStartedList, setHasStartedList] = useState(false);
  const [dockHeight, setDockHeight] = useState(0);
  const addReminder = () => setIsAddingReminder(true);

  return (
    <Screen>
      <NoteToolbar
        // A merge closes the toolbar's dialogs, so that Delete never applies to the merge target.
        key={note.id}
        note={note}
        onAddReminder={addReminder}
        onStartList={() => setHasStartedList(true)}
      />
      <KeyboardAwareScrollView
        bottomOffset={MIN_TOUCH_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: dockHeight + CARD_GAP }}
      >
        <NoteHeading note={note} />
        {(note.kind === 'todo' || note.isDone) && <DoneToggle note={note} />}
        <NoteNotices note={note} mergedNoteId={mergedNoteId} />
        <ActionChips note={note} />
        <ReminderAndMoneyCard
          reminders={note.reminders}
          moneyEntries={note.moneyEntries}
        />
        {(hasStartedList || note.checklistItems.length > 0) && (
          <Checklist noteId={note.id} items={note.checklistItems} />
        )}
        {note.photos.length > 0 && (
          <PhotoGrid
            photos={note.photos}
            isAddingPhoto={photoPicker.isAdding}
            onAddPhoto={photoPicker.openMenu}
          />
        )}
        <AddButtons
          note={note}
          isAddingPhoto={photoPicker.isAdding}
          onAddReminder={addReminder}
          onAddPhoto={photoPicker.openMenu}
        />
        <Timeline
          utterances={note.utterances}
          entities={note.entities}
          // A past time is expected in a journal entry, and no longer matters once there is a reminder.
          warnsOfPastTimes={note.kind !== 'log' && note.reminders.length === 0}
        />
      </KeyboardAwareScrollView>
      <AddToNoteDock note={note} onHeightChange={setDockHeight} />
      {photoPicker.menuProps && <MenuSheet {...photoPicker.menuProps} />}
      {isAddingReminder && (
        <ReminderSheet
          noteId={note.id}
          onClose={() => setIsAddingReminder(false)}
        />
      )}
    </Screen>
  );
}
