import { useTranslation } from 'react-i18next';

import { Pill } from '../common/Pill';

const TINTS_BY_KIND = { news: 'neutral', analysis: 'accent', company: 'positive' };

export function KindPill({ kind }) {
  const { t } = useTranslation();
  return <Pill label={t(`news.kinds.${kind}`)} tint={TINTS_BY_KIND[kind]} />;
}
