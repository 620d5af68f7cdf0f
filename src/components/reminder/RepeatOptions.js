import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { resolveRepeatRule } from '../../services/reminders/validateSchedule';
import { REPEAT_FREQUENCIES } from '../../utils/repeatRule';
import { Card } from '../common/Card';
import { MenuRow } from '../common/MenuRow';
import { SectionLabel } from '../common/SectionLabel';
import { describeRepeatRule } from './describeRepeatRule';

/** The ways to repeat the time `dueAt`. `value` is a frequency, or null for none. */
export function RepeatOptions({ dueAt, previousRule, value, onChange }) {
  const formatter = useFormatter();

  function describeFrequency(frequency) {
    const rule = resolveRepeatRule({ dueAt, frequency }, previousRule);
    return rule ? describeRepeatRule(rule, formatter) : 'Never';
  }

  return (
    <View>
      <SectionLabel label="Repeat" style={styles.label} />
      <Card role="radiogroup" dividerInset={16}>
        {[null, ...REPEAT_FREQUENCIES].map(frequency => (
          <MenuRow
            key={frequency ?? 'never'}
            label={describeFrequency(frequency)}
            isSelected={frequency === value}
            onPress={() => onChange(frequency)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingTop: 4 },
});
