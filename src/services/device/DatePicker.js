import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * The system's date picker: a dialog on Android, inline wheels on iOS. It reports a Date, so the
 * result is the same whichever calendar the phone displays.
 */
export function DatePicker({ value, minimumDate, maximumDate, locale, scheme, onChange, onClose }) {
  const isDialog = Platform.OS === 'android';

  function handleValueChange(event, date) {
    if (isDialog) onClose();
    onChange(date);
  }

  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      themeVariant={scheme}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
