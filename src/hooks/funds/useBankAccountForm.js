import { useAppForm } from '../common/useAppForm';

const FIELD_NAMES_BY_FORMAT = { iban: ['iban'], accountNumber: ['accountNumber', 'bic'] };

/** A form of an IBAN, or of an account number and a BIC. It starts as `previousAccount`. */
export function useBankAccountForm(previousAccount) {
  const form = useAppForm({
    values: {
      format: previousAccount?.accountNumber ? 'accountNumber' : 'iban',
      iban: previousAccount?.iban ?? '',
      accountNumber: previousAccount?.accountNumber ?? '',
      bic: previousAccount?.bic ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const texts = form.values;
  const fieldNames = FIELD_NAMES_BY_FORMAT[texts.format];
  const bankAccount = Object.fromEntries(fieldNames.map((name) => [name, texts[name].trim()]));

  return { form, format: texts.format, fieldNames, bankAccount };
}
