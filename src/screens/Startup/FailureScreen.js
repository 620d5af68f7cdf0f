import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';

/** Replaces the whole app with what went wrong and a way to retry. */
export function FailureScreen({ icon, title, message, retryLabel, onRetry }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <EmptyState
          icon={icon}
          title={title}
          message={message}
          action={{
            label: retryLabel,
            icon: RotateCw,
            onPress: () => onRetry(),
          }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
