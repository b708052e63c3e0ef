import LogIn from 'lucide-react-native/icons/log-in';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/session/useSession';
import { requireSignIn } from '../../services/session/signInPrompt';
import { EmptyState } from './EmptyState';

/** Shows a guest what signing in gives. Its children remount for another user. */
export function SignInGate({ children, ...emptyStateProps }) {
  const { t } = useTranslation();
  const user = useUser();
  if (user) return <Fragment key={user.id}>{children}</Fragment>;
  return (
    <EmptyState
      {...emptyStateProps}
      action={{
        label: t('signIn.title'),
        icon: LogIn,
        variant: 'primary',
        onPress: () => requireSignIn(),
      }}
    />
  );
}
