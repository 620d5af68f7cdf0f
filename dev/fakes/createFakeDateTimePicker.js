import { lightFormat } from 'date-fns/lightFormat';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const LABELS = { date: 'Date picker', time: 'Time picker' };
const INPUT_STYLE = {
  font: '17px Inter-Medium',
  padding: 12,
  borderRadius: 16,
  border: '1px solid gray',
  background: 'none',
};

/** An HTML input: the browser's own picker in the preview, and a plain host element in Jest. */
function Picker({ mode, value, maximum, isDark, onChange }) {
  const fields = {
    date: lightFormat(value, PATTERNS.date),
    time: lightFormat(value, PATTERNS.time),
  };
  const colorScheme = isDark ? 'dark' : 'light';

  function handleChange({ target }) {
    if (target.value) {
      const { date, time } = { ...fields, [mode]: target.value };
      onChange(Date.parse(`${date}T${time}`));
    }
  }

  return (
    <input
      type={mode}
      aria-label={LABELS[mode]}
      defaultValue={fields[mode]}
      max={maximum ? lightFormat(maximum, PATTERNS.date) : '9999-12-31'}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />
  );
}

export function createFakeDateTimePicker() {
  return { Picker };
}
