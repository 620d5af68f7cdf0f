import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSettings } from '../../hooks/useSettings';
import { OrganizingServerRow } from './OrganizingServerRow';
import { OrganizingSwitch } from './OrganizingSwitch';

const MODE_OPTIONS = [
  { value: 'device', label: 'On this phone', icon: Smartphone },
  { value: 'server', label: 'Server', icon: Cloud },
];

const HINTS = {
  device: 'Works offline. Nothing leaves this phone.',
  server: 'Sends text only, never audio or photos.',
  off: 'New notes stay in Inbox, and nothing is sent. Reminders and amounts still work.',
};

/** Switches AI organizing, chooses where it runs, and says what that sends. */
export function OrganizingCard({ style }) {
  const { settings } = useServices();
  const { aiEnabled, organizerMode } = useSettings();
  const isLargeText = useIsLargeText();
  const update = useAction(settings.update);
  const activeMode = aiEnabled ? organizerMode : 'off';

  return (
    <Card style={style}>
      <OrganizingSwitch
        isOn={aiEnabled}
        onChange={isOn => update.run({ aiEnabled: isOn })}
      />
      <View style={styles.mode}>
        {aiEnabled && (
          <SegmentedControl
            isOnCard
            options={MODE_OPTIONS}
            value={organizerMode}
            onChange={mode => update.run({ organizerMode: mode })}
            style={isLargeText && styles.stackedOptions}
          />
        )}
        <AppText variant="footnote" color="textSecondary" style={styles.hint}>
          {HINTS[activeMode]}
        </AppText>
      </View>
      {activeMode === 'server' && (
        <>
          <Divider />
          <OrganizingServerRow />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mode: { gap: 10, paddingHorizontal: 14, paddingBottom: 14 },
  stackedOptions: { flexDirection: 'column' },
  hint: { paddingHorizontal: 2 },
});
