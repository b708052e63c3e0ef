import { useTranslation } from 'react-i18next';

import { useAppForm } from '../../hooks/common/useAppForm';
import { usePortfolioMutation } from '../../hooks/portfolios/usePortfolios';
import { getErrorMessage } from '../../i18n/errors';
import { createPortfolio, renamePortfolio } from '../../services/api/portfolios';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

const MAX_NAME_LENGTH = 30;

function NameForm({ portfolio, symbols, onSaved }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useAppForm({
    defaultValues: { name: portfolio?.name ?? '' },
  });
  const mutation = usePortfolioMutation((name) =>
    portfolio ? renamePortfolio({ id: portfolio.id, name }) : createPortfolio({ name, symbols }),
  );
  const submit = handleSubmit(({ name }) =>
    mutation.mutate(name, {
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
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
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
