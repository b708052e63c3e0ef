import { useTranslation } from 'react-i18next';

import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

const TINTS_BY_KIND = { analysis: 'accent', company: 'positive' };

/** Only the kinds that differ from ordinary news get a pill. */
export function KindTag({ kind }) {
  const { t } = useTranslation();
  const label = t(`news.kinds.${kind}`);
  if (kind in TINTS_BY_KIND) return <Pill label={label} tint={TINTS_BY_KIND[kind]} />;
  return (
    <Text variant="caption" weight="semibold" tone="textSecondary">
      {label}
    </Text>
  );
}
