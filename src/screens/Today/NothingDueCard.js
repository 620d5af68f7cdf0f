import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { SCREEN_MARGIN } from '../../theme/layout';

/** Stands above Upcoming when nothing is overdue or due today. */
export function NothingDueCard() {
  return (
    <Card style={styles.card}>
      <IconBadge icon={Check} />
      <View style={styles.text}>
        <AppText variant="cardTitle">Nothing due today</AppText>
        <AppText variant="footnote" color="textSecondary">
          You’re all caught up.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 8,
    marginHorizontal: SCREEN_MARGIN,
    padding: 14,
  },
  text: { flex: 1 },
});
