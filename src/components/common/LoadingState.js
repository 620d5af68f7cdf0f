import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { EmptyState } from './EmptyState';

/** Most reads finish sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;

/** Shown while a query has no data: a spinner, or its failure with a retry. */
export function LoadingState({ isError, onRetry }) {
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
  return <DelayedSpinner />;
}

function DelayedSpinner() {
  const { colors } = useAppTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isVisible && (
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
