import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Dialog } from '../../../components/common/Dialog';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useAppTheme } from '../../../context/AppearanceContext';

const ignoreDismissal = () => {};

/** Stays open until the operation ends. The spinner covers the native steps that report no progress. */
export function ProgressDialog({ icon, title, percent }) {
  const { colors } = useAppTheme();
  return (
    <Dialog
      icon={icon}
      title={title}
      message="Keep Saykeep open until this finishes."
      onClose={ignoreDismissal}
    >
      <ProgressBar fraction={percent / 100} accessibilityLabel={title} />
      <View aria-hidden style={styles.status}>
        <ActivityIndicator color={colors.accent} />
        <AppText
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          isTabular
        >
          {`${percent}%`}
        </AppText>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 4,
  },
});
