import { useTranslation } from 'react-i18next';

import { useEvent } from '../../hooks/calendar/useEvents';
import { EventSkeleton } from '../calendar/EventSkeleton';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';

/** The loading and error screens of an event. The `children` function renders the loaded one's. */
export function EventBoundary({ id, children }) {
  const { t } = useTranslation();
  const query = useEvent(id);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('event.title')}>
      <QueryBoundary query={query} errorTitle={t('event.loadError')} skeleton={<EventSkeleton />} />
    </Screen>
  );
}
