import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAlert } from '../../hooks/alerts/useAlerts';
import { useAppForm } from '../../hooks/common/useAppForm';
import { getErrorMessage } from '../../i18n/errors';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { InstrumentSheet } from '../market/InstrumentSheet';
import { AlertFormActions } from './AlertFormParts';

const MAX_KEYWORD_LENGTH = 50;
const MAX_SYMBOL_COUNT = 30;
const WORD_PATTERN = /[\p{L}\p{N}]/u;

function NewsAlertForm({ alert, onClose }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const form = useAppForm({
    defaultValues: { symbols: alert?.symbols ?? [], keyword: alert?.keyword ?? '' },
  });
  const action = useSaveAlert({
    alert,
    fixedValues: { type: 'news' },
    successMessage: t('alerts.news.saved'),
    onClose,
  });
  const { symbols, keyword } = form.values;
  const hasTooManySymbols = symbols.length > MAX_SYMBOL_COUNT;

  function toggleSymbol(symbol) {
    const otherSymbols = symbols.filter((other) => other !== symbol);
    form.setValue('symbols', symbols.includes(symbol) ? otherSymbols : [...symbols, symbol]);
    form.clearErrors('keyword');
  }

  function validateKeyword(text, values) {
    const isValid = text.trim() ? WORD_PATTERN.test(text) : values.symbols.length > 0;
    return isValid || t('alerts.news.subjectRequired');
  }

  const submitForm = form.handleSubmit(() => {
    if (!hasTooManySymbols) action.submitAlert({ symbols, keyword });
  });

  return (
    <>
      <Text tone="textSecondary">{t('alerts.news.description')}</Text>
      <SelectField
        label={t('alerts.news.instruments')}
        value={symbols.join(', ')}
        placeholder={t('alerts.chooseInstrument')}
        error={hasTooManySymbols && t('alerts.news.tooMany', { limit: MAX_SYMBOL_COUNT })}
        onPress={() => setIsChoosing(true)}
      />
      <TextField
        {...form.getFieldProps('keyword')}
        rules={{ validate: validateKeyword }}
        label={t('alerts.news.keyword')}
        placeholder={t('alerts.news.keywordPlaceholder')}
        maxLength={MAX_KEYWORD_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
      />
      {action.error && <FieldError message={getErrorMessage(action.error)} />}
      <AlertFormActions action={action} alert={alert} onSubmit={submitForm} onClose={onClose} />
      <InstrumentSheet
        multiple
        visible={isChoosing}
        title={t('alerts.news.instruments')}
        selectedValues={symbols}
        onSelect={toggleSymbol}
        onClose={() => setIsChoosing(false)}
        footer={
          <Button label={t('common.done')} onPress={() => setIsChoosing(false)} className="mb-3" />
        }
      />
    </>
  );
}

/** Creates a news alert, or edits `alert`. */
export function NewsAlertSheet({ alert, visible, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('alerts.news.title')} onClose={onClose}>
      <NewsAlertForm alert={alert} onClose={onClose} />
    </Sheet>
  );
}
