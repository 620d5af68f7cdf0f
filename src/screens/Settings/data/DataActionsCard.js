import { Fragment } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { MenuRow } from '../../../components/common/MenuRow';
import { TouchableRow } from '../../../components/common/TouchableRow';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useStyles } from '../../../hooks/useStyles';

/**
 * Buttons side by side or, with large text, as rows.
 *
 * @param {{actions: {label: string, icon: object, onPress: () => void}[]}} props
 */
export function DataActionsCard({ actions }) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return (
      <Card dividerInset={48}>
        {actions.map(action => (
          <MenuRow key={action.label} {...action} />
        ))}
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {actions.map(({ label, icon, onPress }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <TouchableRow
            accessibilityLabel={label}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon icon={icon} color="primary" />
            <AppText weight="medium">{label}</AppText>
          </TouchableRow>
        </Fragment>
      ))}
    </Card>
  );
}

const buildStyles = ({ colors }) => ({
  card: { flexDirection: 'row' },
  divider: { width: 1, backgroundColor: colors.border },
  action: { flex: 1, flexDirection: 'column', gap: 6, paddingVertical: 15 },
});
