import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount, formatDecimal } from '../../i18n/numbers';
import { Chip, ChipGroup } from '../common/Chip';
import { NumberField } from '../common/NumberField';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The `amount` field of a useAppForm `form`, with chips of `presets` and a Max of `maxAmount`. */
export function AmountField({ form, currency, presets = [], maxAmount, ...props }) {
  const { t } = useTranslation();
  const trailing = (
    <>
      <Text numeric weight="semibold" tone="textSecondary">
        {currency}
      </Text>
      {maxAmount !== undefined && (
        <Touchable
          onPress={() => form.setValue('amount', formatDecimal(maxAmount, 2))}
          className="-me-2 min-h-11 min-w-11 items-center justify-center px-1"
        >
          <Text variant="secondary" weight="semibold" tone="accentText">
            {t('funds.max')}
          </Text>
        </Touchable>
      )}
    </>
  );

  return (
    <View className="gap-1">
      <NumberField
        {...form.getFieldProps('amount')}
        variant="title"
        label={t('funds.amount')}
        placeholder="0"
        trailing={trailing}
        {...props}
      />
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset}
            numeric
            label={formatAmount(preset, { decimals: 0 })}
            selected={form.numbers?.amount.eq(preset)}
            onPress={() => form.setValue('amount', String(preset))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
