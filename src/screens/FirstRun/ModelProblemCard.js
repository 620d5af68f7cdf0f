import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';

/** Says why there is no voice model, with a retry when the download failed. */
export function ModelProblemCard({ model }) {
  const isError = model.status === 'error';
  return (
    <Card style={styles.card}>
      <View accessible role="alert" aria-live="polite" style={styles.header}>
        <IconBadge
          icon={isError ? TriangleAlert : MicOff}
          hue={isError ? 'danger' : 'slate'}
        />
        <View style={styles.text}>
          <AppText variant="cardTitle">{model.title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {model.message}
          </AppText>
        </View>
      </View>
      {isError && (
        <Button
          label="Try again"
          icon={RotateCw}
          onPress={model.downloadModel}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 16 },
  header: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
