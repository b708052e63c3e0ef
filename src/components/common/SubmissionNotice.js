import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/common/useAction';
import { acknowledgeSubmission, resolveSubmission } from '../../services/session/submissions';
import { showError } from '../../services/shell/feedback';
import { Notice } from './Notice';

const PATH_BUILDERS = {
  accounts: () => '/account',
  alerts: () => '/alerts',
  follows: () => '/strategies',
  transactions: (id) => `/transaction/${id}`,
};

/** Reports what became of the request of a useSubmission `mutation` whose reply was not seen. */
export function SubmissionNotice({ mutation: { resource, submission, isPending } }) {
  const { t } = useTranslation();
  const resolution = useAction(resolveSubmission, { onError: showError });
  if (!submission || isPending) return null;

  function openRecord() {
    acknowledgeSubmission(resource);
    router.navigate(PATH_BUILDERS[resource](submission.recordId));
  }

  const actions = {
    unknown: { label: t('submissions.check'), onPress: () => resolution.mutate(resource) },
    arrived: { label: t('submissions.view'), onPress: openRecord },
  };
  return (
    <Notice
      message={t(`submissions.statuses.${submission.status}`)}
      action={actions[submission.status]}
    />
  );
}
