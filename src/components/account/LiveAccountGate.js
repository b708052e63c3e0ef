import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { useVerification } from '../../hooks/verification/useVerification';
import { listSteps } from '../../utils/verification/verification';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { QueryBoundary } from '../common/QueryBoundary';
import { ScrollBody } from '../common/ScrollBody';
import { StatusPill } from '../verification/VerificationPill';
import { RiskWarning } from './RiskWarning';

const openStep = ({ name }) => router.push(name === 'profile' ? '/profile' : '/verification');

function MissingSteps({ steps }) {
  const { t } = useTranslation();
  return (
    <ScrollBody
      footer={
        <Button label={t('openAccount.continueVerification')} onPress={() => openStep(steps[0])} />
      }
    >
      <EmptyState
        compact
        icon={ShieldAlert}
        title={t('openAccount.blockedTitle')}
        message={t('openAccount.blockedMessage')}
      />
      <ListCard>
        {steps.map((step) => (
          <ListRow
            key={step.name}
            title={
              step.name === 'profile'
                ? t('verification.profileTitle')
                : t(`verification.kinds.${step.name}`)
            }
            trailing={<StatusPill status={step.status} />}
            onPress={() => openStep(step)}
          />
        ))}
      </ListCard>
      <RiskWarning />
    </ScrollBody>
  );
}

/** Shows `children` to a verified user, and to anyone else the steps that are missing. */
export function LiveAccountGate({ children }) {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={useVerification()} errorTitle={t('verification.loadError')}>
      {({ profile, documents }) => {
        const missingSteps = listSteps(profile, documents).filter(
          ({ status }) => status !== 'approved',
        );
        return missingSteps.length > 0 ? <MissingSteps steps={missingSteps} /> : children;
      }}
    </QueryBoundary>
  );
}
