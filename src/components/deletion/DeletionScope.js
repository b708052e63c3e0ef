import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

const ICONS_BY_ITEM = {
  accounts: Landmark,
  profile: CircleUser,
  tools: Bell,
  seminars: GraduationCap,
  sessions: LogOut,
};

/** Lists what a deletion erases and what the broker retains. */
export function DeletionScope({ retainsRecords, retentionYears }) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <SectionHeader title={t('deletion.whatGoes')} />
        <ListCard>
          {Object.entries(ICONS_BY_ITEM).map(([item, icon]) => (
            <ListRow
              key={item}
              icon={icon}
              title={t(`deletion.items.${item}`)}
              subtitle={t(`deletion.itemEffects.${item}`)}
            />
          ))}
        </ListCard>
      </View>
      <View>
        <SectionHeader title={t('deletion.whatStays')} />
        <ListCard>
          {retainsRecords ? (
            <ListRow
              icon={Archive}
              title={t('deletion.records')}
              subtitle={t('deletion.recordsKept', { count: retentionYears })}
            />
          ) : (
            <ListRow
              icon={CircleCheck}
              title={t('deletion.noRecords')}
              subtitle={t('deletion.noRecordsReason')}
            />
          )}
        </ListCard>
      </View>
    </>
  );
}
