import Bell from 'lucide-react-native/icons/bell';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coins from 'lucide-react-native/icons/coins';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { MenuSheet } from '../../components/common/MenuSheet';
import { CurrencySheet } from '../../components/money/CurrencySheet';
import { getCurrencyName } from '../../constants/currencies';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { PreferenceRow } from './PreferenceRow';

const CADENCE_OPTIONS = [
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
];

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic', detail: 'Follows your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

// On a fixed date, because today may skip an hour for daylight saving.
const listHourOptions = ({ formatTime }) =>
  Array.from({ length: 24 }, (_value, hour) => ({
    value: hour,
    label: formatTime(new Date(2025, 0, 15, hour).getTime()),
  }));

function ChoiceRow({ icon, label, title, accent, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PreferenceRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          accent={accent}
          items={options.map(option => ({
            label: option.label,
            detail: option.detail,
            isSelected: option.value === value,
            onPress: () => onChange(option.value),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function CurrencyRow({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PreferenceRow
        icon={Coins}
        label="Currency"
        value={getCurrencyName(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PreferencesCard({ style }) {
  const settings = useSettings();
  const formatter = useFormatter();
  const update = useAction(useServices().settings.update);
  return (
    <Card dividerInset={48} style={style}>
      <ChoiceRow
        icon={CalendarRange}
        label="Review schedule"
        title="Review"
        accent="schedule"
        options={CADENCE_OPTIONS}
        value={settings.reviewCadence}
        onChange={reviewCadence => update.run({ reviewCadence })}
      />
      <ChoiceRow
        icon={Bell}
        label="Default reminder time"
        title="Default reminder"
        accent="time"
        options={listHourOptions(formatter)}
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
