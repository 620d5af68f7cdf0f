import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { useSettings } from '../../hooks/useSettings';

const TEXT_BY_ORGANIZER_MODE = {
  device: 'AI runs on this phone and sends nothing',
  server: 'AI sends your notes’ text to a server, and you can turn it off',
};

/** What stays on the phone, and what the active organizing mode sends. */
export function PrivacySummary() {
  const { aiEnabled, organizerMode } = useSettings();
  return (
    <View style={styles.list}>
      <PrivacyRow
        icon={ShieldCheck}
        text="Your voice never leaves this phone"
      />
      <PrivacyRow
        icon={Smartphone}
        text="No account. Notes are stored only here"
      />
      <PrivacyRow
        icon={Sparkles}
        text={
          aiEnabled
            ? TEXT_BY_ORGANIZER_MODE[organizerMode]
            : 'AI is off, so nothing is sent'
        }
      />
    </View>
  );
}

function PrivacyRow({ icon, text }) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color="primary" />
      <AppText weight="medium" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
