import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { NotebookBadge } from '../../components/notebook/NotebookBadge';
import { SCREEN_MARGIN } from '../../theme/layout';

export function NotebookHeader({ notebook, overline }) {
  return (
    <View style={styles.header}>
      <NotebookBadge notebook={notebook} size={52} />
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText variant="title1" role="heading">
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
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 4,
  },
  text: { flex: 1 },
});
