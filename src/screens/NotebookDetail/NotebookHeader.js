import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { NotebookBadge } from '../../components/notebook/NotebookBadge';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SCREEN_MARGIN } from '../../theme/layout';

/** A longer name would take three lines or more at full size. */
const MAX_FULL_SIZE_NAME_LENGTH = 24;

export function NotebookHeader({ notebook, overline }) {
  const isLargeText = useIsLargeText();
  const isLongName = notebook.name.length > MAX_FULL_SIZE_NAME_LENGTH;
  return (
    <View style={styles.header}>
      {!isLargeText && <NotebookBadge notebook={notebook} size={52} />}
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText variant={isLongName ? 'title2' : 'title1'} role="heading">
          {notebook.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 4,
  },
  text: { flex: 1, paddingLeft: 4 },
});
