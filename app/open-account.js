import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountGate } from '../src/components/account/AccountGate';
import { LiveAccountGate } from '../src/components/account/LiveAccountGate';
import { OpenAccountForm } from '../src/components/account/OpenAccountForm';
import { Screen } from '../src/components/common/Screen';

export default function OpenAccountScreen() {
  const { t } = useTranslation();
  const type = useLocalSearchParams().type === 'live' ? 'live' : 'demo';

  function renderForm(options) {
    const form = <OpenAccountForm type={type} options={options} />;
    return type === 'live' ? <LiveAccountGate>{form}</LiveAccountGate> : form;
  }

  return (
    <Screen title={t(`openAccount.titles.${type}`)}>
      <AccountGate>{renderForm}</AccountGate>
    </Screen>
  );
}
