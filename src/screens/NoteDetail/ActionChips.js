import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Link from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { MenuSheet } from '../../components/common/MenuSheet';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { listNoteActions } from '../../services/actions/listNoteActions';
import { SCREEN_MARGIN } from '../../theme/layout';
import { useDeviceAction } from './useDeviceAction';

const CHIPS = {
  call: { label: 'Call', icon: Phone, targetNoun: 'number' },
  text: { label: 'Text', icon: MessageSquare, targetNoun: 'number' },
  navigate: { label: 'Navigate', icon: Navigation, targetNoun: 'place' },
  openLink: { label: 'Open link', icon: Link, targetNoun: 'link' },
  addToCalendar: {
    label: 'Add to calendar',
    icon: CalendarPlus,
    targetNoun: 'time',
  },
};

/** One chip for each action that the note's contents allow. */
export function ActionChips({ note }) {
  const formatter = useFormatter();
  const now = useNow();
  const noteActions = listNoteActions(note, { formatter, now });

  if (noteActions.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {noteActions.map(action => (
        <ActionChip key={action.type} {...action} noteTitle={note.title} />
      ))}
    </View>
  );
}

/** Acts at once on a single target, and asks first when there are several. */
function ActionChip({ type, targets, noteTitle }) {
  const { actions } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);
  const { label, icon, targetNoun } = CHIPS[type];
  const open = useDeviceAction(
    ({ value }) =>
      type === 'addToCalendar'
        ? actions.addToCalendar({ title: noteTitle, startAt: value })
        : actions.openEntity({ type, value, platform: Platform.OS }),
    { failureMessage: 'That couldn’t be opened. Try again.' },
  );

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant="tinted"
        size="small"
        onPress={() =>
          targets.length === 1 ? open.run(targets[0]) : setIsChoosing(true)
        }
        style={styles.chip}
      />
      {isChoosing && (
        <MenuSheet
          title="Choose a"
          accent={targetNoun}
          items={targets.map(target => ({
            label: target.label,
            icon,
            onPress: () => open.run(target),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 20,
  },
  chip: { flexGrow: 1 },
});
