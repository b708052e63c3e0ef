import { useNavigation } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { startTutorial } from '../../services/shell/tutorial';
import { ListRow } from '../common/ListRow';

export function ReplayTutorialRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function replayTutorial() {
    // A reset remounts the tabs, so that no target is scrolled out of view.
    navigation.reset({ routes: [{ name: '(tabs)' }] });
    startTutorial('/settings');
  }

  return <ListRow icon={Compass} title={t('tutorial.replay')} onPress={replayTutorial} />;
}
