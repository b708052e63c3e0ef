import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../common/ListRow';

export function HelpRow() {
  const { t } = useTranslation();
  return <ListRow icon={LifeBuoy} title={t('help.title')} onPress={() => router.push('/help')} />;
}
