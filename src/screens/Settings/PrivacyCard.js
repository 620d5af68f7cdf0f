import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';

export function PrivacyCard({ style }) {
  return (
    <Card accessible style={[styles.card, style]}>
      <IconBadge icon={ShieldCheck} />
      <View style={styles.text}>
        <AppText variant="label">Kept on this phone</AppText>
        <AppText variant="footnote" color="textSecondary">
          Your notes and photos are stored only here, with no account. Audio is
          never saved or sent, and text is sent only in Server mode.
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          Your phone’s cloud backup skips Saykeep, so use Back up to keep a
          copy.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 14 },
  text: { flex: 1, gap: 6 },
});
