import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { MoveSheet } from '../../components/notebook/MoveSheet';
import { NotebookBadge } from '../../components/notebook/NotebookBadge';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';

/** Shows the note's notebook, and opens the Move sheet. Large text leaves room only for the name. */
export function NotebookButton({ note }) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const [isMoving, setIsMoving] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={`Move from ${note.notebook.name}`}
        onPress={() => setIsMoving(true)}
        style={styles.button}
      >
        {!isLargeText && (
          <View style={styles.badge}>
            <NotebookBadge notebook={note.notebook} size={32} />
          </View>
        )}
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {note.notebook.name}
        </AppText>
        {isLargeText ? (
          <View style={styles.chevron}>
            <Icon icon={ChevronDown} color="primary" />
          </View>
        ) : (
          <>
            <View style={styles.separator} />
            <AppText variant="label" color="primary">
              Move
            </AppText>
          </>
        )}
      </Touchable>
      {isMoving && <MoveSheet note={note} onClose={() => setIsMoving(false)} />}
    </>
  );
}

const buildStyles = ({ colors }) => ({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  badge: {
    marginLeft: -9,
    marginRight: 8,
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  name: { flexShrink: 1 },
  chevron: { marginLeft: 4, marginRight: -4 },
  separator: {
    width: 1,
    height: 16,
    marginHorizontal: 11,
    backgroundColor: colors.border,
  },
});
