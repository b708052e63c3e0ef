import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '../../hooks/common/useAppForm';
import {
  useMajorSymbols,
  usePortfolioMutation,
  usePortfolios,
} from '../../hooks/portfolios/usePortfolios';
import { getErrorMessage } from '../../i18n/errors';
import { createPortfolio, renamePortfolio } from '../../services/api/portfolios';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Switch } from '../common/Switch';
import { TextField } from '../common/TextField';

const MAX_NAME_LENGTH = 30;
const MAX_SYMBOL_COUNT = 30;

function MajorsField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'includesMajors' });
  const label = t('portfolios.includeMajors');
  return (
    <ListRow
      title={label}
      subtitle={t('portfolios.firstHint')}
      trailing={<Switch label={label} value={field.value} onValueChange={field.onChange} />}
    />
  );
}

function NameForm({ portfolio, symbols = [], onSaved }) {
  const { t } = useTranslation();
  const majorSymbols = useMajorSymbols();
  const isFirst = usePortfolios().data?.length === 0;
  // A star needs only one more tap, and keeps the majors on the Dashboard.
  const isFirstStar = isFirst && symbols.length > 0;
  const { control, handleSubmit, setError } = useAppForm({
    defaultValues: {
      name: portfolio?.name ?? (isFirstStar ? t('portfolios.defaultName') : ''),
      includesMajors: isFirstStar,
    },
  });
  const mutation = usePortfolioMutation(({ name, includesMajors }) => {
    if (portfolio) return renamePortfolio({ id: portfolio.id, name });
    const initialSymbols = new Set([...symbols, ...(includesMajors ? majorSymbols : [])]);
    return createPortfolio({ name, symbols: [...initialSymbols].slice(0, MAX_SYMBOL_COUNT) });
  });
  const submit = handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: onSaved,
      onError: (error) => setError('name', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('portfolios.name')}
        placeholder={t('portfolios.namePlaceholder')}
        rules={{ validate: (name) => name.trim() !== '' || t('portfolios.nameRequired') }}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {isFirst && <MajorsField control={control} />}
      <Button
        label={portfolio ? t('common.save') : t('portfolios.create')}
        loading={mutation.isPending}
        onPress={submit}
      />
    </>
  );
}

/** Renames `portfolio`, or without one creates a portfolio that holds `symbols`. */
export function PortfolioNameSheet({ visible, onClose, portfolio, symbols, onSaved }) {
  const { t } = useTranslation();

  function handleSaved(savedPortfolio) {
    onClose();
    onSaved?.(savedPortfolio);
  }

  return (
    <Sheet
      visible={visible}
      title={portfolio ? t('portfolios.rename') : t('portfolios.new')}
      onClose={onClose}
    >
      <NameForm portfolio={portfolio} symbols={symbols} onSaved={handleSaved} />
    </Sheet>
  );
}
