import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertIcon } from './AlertIcon';
import { AlertRow } from './AlertRow';
import { NewsAlertSheet } from './NewsAlertSheet';

export function NewsAlertRow({ alert }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <AlertRow
        alert={alert}
        leading={<AlertIcon icon={Newspaper} />}
        title={[alert.keyword, ...alert.symbols].filter(Boolean).join(', ')}
        subtitle={t('alerts.news.summary')}
        link="/news"
        onEdit={() => setIsEditing(true)}
      />
      <NewsAlertSheet alert={alert} visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
