import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { SignInGate } from '../src/components/common/SignInGate';
import { DeletionReview } from '../src/components/deletion/DeletionReview';
import { useDeletionPreview } from '../src/hooks/deletion/useDeletion';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  return (
    <Screen title={t('deletion.title')}>
      <SignInGate
        icon={Trash}
        title={t('deletion.guestTitle')}
        message={t('deletion.guestMessage')}
      >
        <QueryBoundary query={query} errorTitle={t('deletion.loadError')}>
          {(preview) => <DeletionReview preview={preview} onRefresh={query.refetch} />}
        </QueryBoundary>
      </SignInGate>
    </Screen>
  );
}
