import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { useIsSlow } from '../../hooks/useIsSlow';
import { EmptyState } from './EmptyState';

/** Shown while a query has no data: a spinner, or its failure with a retry. */
export function LoadingState({ isError, onRetry }) {
  const { colors } = useAppTheme();
  const isSlow = useIsSlow(!isError);
  if (isError) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="This didn’t load"
        message="Nothing has been changed or lost."
        action={{
          label: 'Try again',
          icon: RotateCw,
          onPress: () => onRetry(),
        }}
      />
    );
  }
  return (
    <View style={styles.container}>
      {isSlow && (
        <ActivityIndicator color={colors.accent} accessibilityLabel="Loading" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 32,
  },
});
