import { useTranslation } from 'react-i18next';

import { useVerification } from '../../hooks/verification/useVerification';
import { getOverallStatus, listSteps } from '../../utils/verification/verification';
import { Pill } from '../common/Pill';

const TINTS_BY_STATUS = {
  missing: 'neutral',
  uploaded: 'neutral',
  under_review: 'accent',
  approved: 'positive',
  rejected: 'negative',
};

export function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`verification.statuses.${status}`)} tint={TINTS_BY_STATUS[status]} />;
}

/** The signed-in user's overall status; nothing until it is known. */
export function VerificationPill() {
  const { data } = useVerification();
  if (!data) return null;
  return <StatusPill status={getOverallStatus(listSteps(data.profile, data.documents))} />;
}
