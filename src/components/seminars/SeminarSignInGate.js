import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';

import { SignInGate } from '../common/SignInGate';

export function SeminarSignInGate({ children }) {
  const { t } = useTranslation();
  return (
    <SignInGate
      icon={GraduationCap}
      title={t('seminars.guestTitle')}
      message={t('seminars.guestMessage')}
    >
      {children}
    </SignInGate>
  );
}
