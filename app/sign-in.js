import BellRing from 'lucide-react-native/icons/bell-ring';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../src/components/common/Button';
import { ListCard } from '../src/components/common/Card';
import { FieldError } from '../src/components/common/Field';
import { ListRow } from '../src/components/common/ListRow';
import { Logo } from '../src/components/common/Logo';
import { Screen } from '../src/components/common/Screen';
import { ScrollBody } from '../src/components/common/ScrollBody';
import { Text } from '../src/components/common/Text';
import { useSignIn } from '../src/hooks/session/useSignIn';
import { getErrorMessage } from '../src/i18n/errors';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { signIn, isPending, isExpired, error } = useSignIn();
  const footer = (
    <>
      {error && (
        <FieldError message={error.reason ? getErrorMessage(error) : t('signIn.googleFailed')} />
      )}
      <Button label={t('signIn.continueWithGoogle')} loading={isPending} onPress={() => signIn()} />
      <Text variant="caption" tone="textSecondary" align="center">
        {t('signIn.privacy')}
      </Text>
    </>
  );

  return (
    <Screen title={t('signIn.title')}>
      <ScrollBody footer={footer} className="justify-center gap-8 px-4">
        <View className="items-center gap-2">
          <Logo size={72} />
          <Text variant="title" align="center" className="mt-4">
            {isExpired ? t('signIn.expiredHeadline') : t('signIn.headline')}
          </Text>
          <Text tone="textSecondary" align="center">
            {isExpired ? t('signIn.expiredMessage') : t('signIn.message')}
          </Text>
        </View>
        <ListCard>
          <ListRow icon={BellRing} title={t('signIn.alertsBenefit')} />
          <ListRow icon={Briefcase} title={t('signIn.portfoliosBenefit')} />
          <ListRow icon={Wallet} title={t('signIn.accountsBenefit')} />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
