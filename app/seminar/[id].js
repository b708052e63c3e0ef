import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../src/components/common/Screen';
import { SeminarDetail } from '../../src/components/seminars/SeminarDetail';
import { SeminarSignInGate } from '../../src/components/seminars/SeminarSignInGate';

export default function SeminarScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('seminars.detailTitle')}>
      <SeminarSignInGate>
        <SeminarDetail key={id} id={id} />
      </SeminarSignInGate>
    </Screen>
  );
}
