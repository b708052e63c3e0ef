import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInstrumentName } from '../../i18n/names';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SubmissionNotice } from '../common/SubmissionNotice';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { Price } from '../market/Price';
import { DeleteAlertButton } from './DeleteAlertDialog';

const MAX_NOTE_LENGTH = 100;

export function InstrumentSummary({ instrument }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<InstrumentIcon symbol={instrument.symbol} />}
      title={instrument.symbol}
      subtitle={getInstrumentName(instrument.symbol)}
      trailing={
        <View className="items-end">
          <Text variant="micro" tone="textSecondary">
            {t('markets.bid')}
          </Text>
          <Price instrument={instrument} size={16} />
        </View>
      }
    />
  );
}

export function NoteField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      {...form.getFieldProps('note')}
      label={t('alerts.note')}
      placeholder={t('alerts.notePlaceholder')}
      maxLength={MAX_NOTE_LENGTH}
      returnKeyType="done"
    />
  );
}

/** Returns the request's `note`, which is omitted while it is unchanged. */
export function getNoteChange({ note }, alert) {
  return note === (alert?.note ?? '') ? {} : { note };
}

/** Ends the form of `action`, which is a useSaveAlert. */
export function AlertFormActions({ action, alert, onSubmit, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <SubmissionNotice mutation={action} />
      <View className="gap-2">
        <Button
          icon={alert ? undefined : BellPlus}
          label={alert ? t('common.save') : t('alerts.createAlert')}
          loading={action.isPending}
          disabled={action.isBlocked}
          onPress={onSubmit}
        />
        {alert && <DeleteAlertButton alert={alert} onDeleted={onClose} />}
      </View>
    </>
  );
}
