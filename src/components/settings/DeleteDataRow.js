import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useIsSignedIn } from '../../hooks/session/useSession';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function DeleteDataRow() {
  const { t } = useTranslation();
  if (!useIsSignedIn()) return null;
  return (
    <ListCard>
      <ListRow
        icon={Trash}
        tone="negative"
        title={t('deletion.title')}
        onPress={() => router.navigate('/delete-account')}
      />
    </ListCard>
  );
}
