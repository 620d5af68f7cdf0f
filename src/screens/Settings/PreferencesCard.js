import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coins from 'lucide-react-native/icons/coins';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { Card } from '../../components/common/Card';
import { MenuSheet } from '../../components/common/MenuSheet';
import { CurrencySheet } from '../../components/money/CurrencySheet';
import { getCurrencyName } from '../../constants/currencies';
import { REVIEW_PERIOD_OPTIONS } from '../../constants/reviewPeriods';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { PreferenceRow } from './PreferenceRow';
import { ReminderTimeRow } from './ReminderTimeRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic', detail: 'Follows your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function ChoiceRow({ icon, label, title, accent, options, value, onChange }) {
  const items = options.map(option => ({
    label: option.label,
    detail: option.detail,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <PreferenceRow
      icon={icon}
      label={label}
      value={items.find(item => item.isSelected).label}
      renderSheet={closeSheet => (
        <MenuSheet
          title={title}
          accent={accent}
          items={items}
          onClose={closeSheet}
        />
      )}
    />
  );
}

function CurrencyRow({ value, onChange }) {
  return (
    <PreferenceRow
      icon={Coins}
      label="Currency"
      value={getCurrencyName(value)}
      renderSheet={closeSheet => (
        <CurrencySheet value={value} onSelect={onChange} onClose={closeSheet} />
      )}
    />
  );
}

export function PreferencesCard({ style }) {
  const settings = useSettings();
  const update = useAction(useServices().settings.update);
  return (
    <Card dividerInset={48} style={style}>
      <ChoiceRow
        icon={CalendarRange}
        label="Review schedule"
        title="Review"
        accent="schedule"
        options={REVIEW_PERIOD_OPTIONS}
        value={settings.reviewCadence}
        onChange={reviewCadence => update.run({ reviewCadence })}
      />
      <ReminderTimeRow
        value={settings.defaultReminderHour}
        onChange={defaultReminderHour => update.run({ defaultReminderHour })}
      />
      <CurrencyRow
        value={settings.currency}
        onChange={currency => update.run({ currency })}
      />
      <ChoiceRow
        icon={SunMoon}
        label="Appearance"
        title="Choose"
        accent="appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={appearance => update.run({ appearance })}
      />
    </Card>
  );
}
