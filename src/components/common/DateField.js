import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../hooks/common/useTheme';
import { formatDate } from '../../i18n/dates';
import { services } from '../../services/providedServices';
import { SelectField } from './SelectField';

/** A field for a Gregorian date as `yyyy-MM-dd`. While it is empty the picker opens at `initialDate`. */
export function DateField({
  value,
  onChange,
  initialDate,
  minimumDate,
  maximumDate,
  className,
  ...props
}) {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className={className}>
      <SelectField
        icon={CalendarDays}
        placeholder={t('common.chooseDate')}
        value={value && formatDate(parseISO(value), 'full')}
        onPress={() => setIsOpen(!isOpen)}
        {...props}
      />
      {isOpen && (
        <services.DatePicker
          value={value ? parseISO(value) : (initialDate ?? startOfToday())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={i18n.language}
          scheme={scheme}
          onChange={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
