import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getControlClassName } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ label, value, onChangeText, className = '', ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View className={`${getControlClassName({})} ${className}`}>
      <Icon icon={Search} size={18} tone="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          plain
          icon={X}
          size={18}
          tone="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          className="-me-3"
        />
      )}
    </View>
  );
}
