import { StyleSheet, View } from 'react-native';
import { HEADING_MARGIN, SCREEN_MARGIN } from '../../theme/layout';
import { AccentTitle } from './AccentTitle';
import { AppText } from './AppText';

/** The heading of a tab. `children` are the controls at its right. */
export function ScreenHeader({ overline, title, accent, style, children }) {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.heading}>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AccentTitle title={title} accent={accent} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingLeft: HEADING_MARGIN,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  heading: { flex: 1, gap: 2 },
});
