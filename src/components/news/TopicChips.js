import { useTranslation } from 'react-i18next';

import { NEWS_CATEGORIES } from '../../constants/news';
import { Chip, ChipRow } from '../common/Chip';

/** One choice of `topic`, which is `{}`, `{ category }` or `{ kind }`. */
export function TopicChips({ topic, onChange }) {
  const { t } = useTranslation();
  const options = [
    { label: t('news.all') },
    ...NEWS_CATEGORIES.map((category) => ({ label: t(`news.categories.${category}`), category })),
    { label: t('news.kinds.analysis'), kind: 'analysis' },
  ];
  return (
    <ChipRow className="mt-1">
      {options.map(({ label, ...option }) => (
        <Chip
          key={label}
          label={label}
          selected={option.category === topic.category && option.kind === topic.kind}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
