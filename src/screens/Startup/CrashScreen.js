import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { FailureScreen } from './FailureScreen';

/** Replaces the app after an error in rendering. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <FailureScreen
      icon={TriangleAlert}
      title="Something went wrong"
      message="Your saved notes are safe on this phone."
      retryLabel="Reopen Saykeep"
      onRetry={resetErrorBoundary}
    />
  );
}
