import { useTranslation } from 'react-i18next';

import { Screen } from '../src/components/common/Screen';
import { SeminarList } from '../src/components/seminars/SeminarList';
import { SeminarSignInGate } from '../src/components/seminars/SeminarSignInGate';

export default function SeminarsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('seminars.title')}>
      <SeminarSignInGate>
        <SeminarList />
      </SeminarSignInGate>
    </Screen>
  );
}
