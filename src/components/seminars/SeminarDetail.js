import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/common/useClock';
import { useSeminar } from '../../hooks/seminars/useSeminars';
import { findLanguage } from '../../i18n/languages';
import { getSeminarStatus } from '../../utils/seminars/seminars';
import { Notice } from '../common/Notice';
import { QueryBoundary } from '../common/QueryBoundary';
import { ScrollBody } from '../common/ScrollBody';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { RegistrationActions } from './RegistrationActions';
import { SeminarFacts } from './SeminarFacts';
import { SeminarHeader, SeminarPill } from './SeminarHeader';

const NOTICE_PROPS = {
  registered: { tint: 'positive', icon: CircleCheck },
  cancelled: { tint: 'negative', icon: CalendarX },
  full: { tint: 'neutral' },
};

const skeleton = (
  <Skeleton className="gap-3 px-4">
    <SkeletonBlock className="h-16" />
    <SkeletonBlock className="h-56" />
    <SkeletonBlock className="h-24" />
  </Skeleton>
);

function SeminarBody({ seminar, onRefresh }) {
  const { t } = useTranslation();
  const status = getSeminarStatus(seminar, useNow());
  const { script } = findLanguage(seminar.language);
  return (
    <ScrollBody
      onRefresh={onRefresh}
      footer={<RegistrationActions seminar={seminar} status={status} />}
    >
      <SeminarHeader seminar={seminar}>
        <Text role="heading" variant="headline" script={script}>
          {seminar.title}
        </Text>
        <View aria-live="polite" className="items-start">
          <SeminarPill seminar={seminar} status={status} />
        </View>
      </SeminarHeader>
      {NOTICE_PROPS[status] && (
        <Notice {...NOTICE_PROPS[status]} message={t(`seminars.notices.${status}`)} />
      )}
      <SeminarFacts seminar={seminar} />
      {Boolean(seminar.description) && (
        <View>
          <SectionHeader title={t('seminars.about')} />
          <Text tone="textSecondary" script={script}>
            {seminar.description}
          </Text>
        </View>
      )}
    </ScrollBody>
  );
}

export function SeminarDetail({ id }) {
  const { t } = useTranslation();
  const query = useSeminar(id);
  return (
    <QueryBoundary query={query} errorTitle={t('seminars.detailError')} skeleton={skeleton}>
      {(seminar) => <SeminarBody seminar={seminar} onRefresh={query.refetch} />}
    </QueryBoundary>
  );
}
