import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_CLASS_NAME } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { Touchable } from '../common/Touchable';
import { ReleaseFigures } from './ReleaseFigures';
import { ReleaseHeading } from './ReleaseHeading';

/** The other currencies' releases of an event's minute, which share in any move. */
export function OtherReleases({ releases }) {
  const { t } = useTranslation();
  if (releases.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('releases.sameMinute')} />
      <View className="gap-2">
        {releases.map((release) => (
          <Touchable
            key={release.key}
            onPress={() => router.push(`/event/${release.lead.id}`)}
            className={`${CARD_CLASS_NAME} gap-1.5 px-3.5 py-2.5`}
          >
            <ReleaseHeading release={release} />
            <ReleaseFigures events={release.events} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
