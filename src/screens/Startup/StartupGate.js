import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { FailureScreen } from './FailureScreen';

const FAILURE_MESSAGE =
  'Nothing has been changed or removed. Restart your phone if this keeps happening.';

/** Renders `children` once storage is open, then starts the background work. */
export function StartupGate({ children }) {
  const { lifecycle, errors } = useServices();
  const [startup, setStartup] = useState({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loading') {
      lifecycle.openStorage().then(
        () => setStartup({ status: 'ready' }),
        error =>
          setStartup({
            status: 'failed',
            message: errors.describeError(error, FAILURE_MESSAGE),
          }),
      );
    }
    return startup.status === 'ready'
      ? lifecycle.startBackgroundWork()
      : undefined;
  }, [lifecycle, errors, startup.status]);

  if (startup.status === 'ready') {
    return children;
  }
  if (startup.status === 'failed') {
    return (
      <FailureScreen
        icon={DatabaseZap}
        title="Your notes didn’t open"
        message={startup.message}
        retryLabel="Try again"
        onRetry={() => setStartup({ status: 'loading' })}
      />
    );
  }
  return (
    <Screen>
      <View
        accessible
        role="progressbar"
        accessibilityLabel="Opening Saykeep"
        style={[StyleSheet.absoluteFill, styles.loading]}
      >
        <AppLogo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', justifyContent: 'center' },
});
