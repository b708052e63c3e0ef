import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';

import { useNow } from '../../hooks/common/useClock';
import { findLanguage } from '../../i18n/languages';
import { getSeminarStatus } from '../../utils/seminars/seminars';
import { CARD_CLASS_NAME } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SeminarHeader, SeminarPill } from './SeminarHeader';
import { describeLocation, formatSchedule } from './seminarText';

function IconLabel({ icon, text, script }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon icon={icon} size={15} tone="textSecondary" />
      <Text variant="secondary" tone="textSecondary" script={script} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function SeminarCard({ seminar }) {
  const status = getSeminarStatus(seminar, useNow());
  const language = findLanguage(seminar.language);
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/seminar/${seminar.id}`)}
      className={`${CARD_CLASS_NAME} mx-4 mb-3 gap-3 p-4`}
    >
      <SeminarHeader seminar={seminar}>
        <Text variant="section" numberOfLines={3} script={language.script}>
          {seminar.title}
        </Text>
        <Text variant="secondary" tone="textSecondary">
          {formatSchedule(seminar)}
        </Text>
      </SeminarHeader>
      <View className="flex-row items-center gap-2 border-t border-border pt-3">
        <View className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1">
          <IconLabel icon={seminar.online ? Video : MapPin} text={describeLocation(seminar)} />
          <IconLabel icon={Languages} text={language.name} script={language.script} />
        </View>
        <SeminarPill seminar={seminar} status={status} />
      </View>
    </Touchable>
  );
}
