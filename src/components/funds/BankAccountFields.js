import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';

const FORMATS = ['iban', 'accountNumber'];

/** The fields of a useBankAccountForm. The server checks the codes. */
export function BankAccountFields({ form, format, fieldNames }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        options={FORMATS.map((value) => ({ value, label: t(`funds.bankFields.${value}`) }))}
        value={format}
        onChange={(value) => form.setValue('format', value, { shouldDirty: true })}
      />
      {fieldNames.map((name) => (
        <TextField
          key={name}
          numeric
          control={form.control}
          name={name}
          label={t(`funds.bankFields.${name}`)}
          rules={{ validate: (text) => text.trim() !== '' || t(`funds.bankFieldErrors.${name}`) }}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={60}
        />
      ))}
    </>
  );
}
