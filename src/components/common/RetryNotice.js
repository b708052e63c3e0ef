import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errors';
import { Notice } from './Notice';

/** The error of one section's `query`. Under the section's own heading, `message` can be left out. */
export function RetryNotice({ query, message = getErrorMessage(query.error) }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: () => query.refetch() };
  return <Notice tint="neutral" icon={CloudOff} message={message} action={action} />;
}
