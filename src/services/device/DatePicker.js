import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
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

  const handlers = { onValueChange: handleValueChange, onDismiss: onClose };
  // Android's dialog reopens, and loses its selection, whenever a handler changes.
  const [initialHandlers] = useState(handlers);

  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      themeVariant={scheme}
      {...(isDialog ? initialHandlers : handlers)}
    />
  );
}
