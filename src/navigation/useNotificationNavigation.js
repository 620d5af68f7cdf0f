import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Opens the note of a tapped notification. Call it outside the navigators, once they are ready. */
export function useNotificationNavigation() {
  const navigation = useNavigation();
  const { reminders, settings } = useServices();
  const noteId = useStore(reminders.store, state => state.pressedNoteId);

  useEffect(() => {
    if (noteId === null) {
      return;
    }
    reminders.clearPressedNote();
    const route = navigation.getCurrentRoute();
    const isOpen =
      route.name === 'NoteDetail' && route.params.noteId === noteId;
    if (settings.get().hasCompletedFirstRun && !isOpen) {
      // A push keeps whatever is being edited on another note's screen.
      navigation.dispatch(StackActions.push('NoteDetail', { noteId }));
    }
  }, [navigation, reminders, settings, noteId]);
}
