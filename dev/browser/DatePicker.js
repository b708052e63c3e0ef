import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const formatInputDate = (date) => date && lightFormat(date, 'yyyy-MM-dd');

export function DatePicker({ value, minimumDate, maximumDate, scheme, onChange }) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={formatInputDate(value)}
      min={formatInputDate(minimumDate)}
      max={formatInputDate(maximumDate)}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{
        marginTop: 8,
        padding: 12,
        borderRadius: 12,
        border: 0,
        font: '15px sans-serif',
        colorScheme: scheme,
      }}
    />
  );
}
