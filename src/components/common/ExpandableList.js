import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** A list inside a scrolling screen, where it cannot be virtualized: `pageSize` items at a time. */
export function ExpandableList({ items, pageSize, renderItem }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      )}
    </>
  );
}
