import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';

/** Replaces the app after an error in rendering. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your saved notes are safe on this phone."
        action={{
          label: 'Reopen Saykeep',
          icon: RotateCw,
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
