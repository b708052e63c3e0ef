import { useTranslation } from 'react-i18next';

import { Text } from '../common/Text';

/** Names the other releases of the same minute, which share in any move. */
export function SimultaneousEvents({ events, variant = 'caption' }) {
  const { t } = useTranslation();
  if (events.length === 0) return null;
  const titles = events.map(({ country, title }) => `${country} ${title}`).join(' · ');
  return (
    <Text variant={variant} tone="textSecondary">
      {t('reactions.simultaneous', { titles })}
    </Text>
  );
}
