import CircleAlert from 'lucide-react-native/icons/circle-alert';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useDocumentUpload } from '../../hooks/verification/useDocumentUpload';
import { useSubmitDocument } from '../../hooks/verification/useVerification';
import { formatDate } from '../../i18n/dates';
import { getErrorMessage } from '../../i18n/errors';
import { formatAmount, isolateLeftToRight } from '../../i18n/numbers';
import { BYTES_PER_MEGABYTE, isDocumentLocked } from '../../utils/verification/verification';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { Notice } from '../common/Notice';
import { StepCard, StepNote } from './StepCard';
import { UploadControls } from './UploadControls';
import { UploadProgress } from './UploadProgress';
import { StatusPill } from './VerificationPill';

const ICONS = { identity: IdCard, address: MapPinHouse };

function FileSummary({ document }) {
  const { t } = useTranslation();
  const megabytes = Math.max(document.sizeBytes / BYTES_PER_MEGABYTE, 0.1);
  return (
    <StepNote>
      {t('verification.fileSummary', {
        fileName: isolateLeftToRight(document.fileName),
        megabytes: formatAmount(megabytes, { decimals: 1 }),
        date: formatDate(document.updatedAt, 'dayMonth'),
      })}
    </StepNote>
  );
}

function SubmitControls({ document, isProfileComplete }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const submission = useSubmitDocument();
  return (
    <>
      <Button
        label={t('verification.send')}
        icon={Send}
        disabled={isOffline || !isProfileComplete}
        loading={submission.isPending}
        onPress={() => submission.mutate(document.id)}
      />
      {submission.error && <FieldError message={getErrorMessage(submission.error)} />}
      <StepNote>
        {isProfileComplete ? t('verification.sendOrReplace') : t('refusals.profile_incomplete')}
      </StepNote>
    </>
  );
}

function DocumentStatus({ kind, document }) {
  const { t } = useTranslation();
  if (!document) return <StepNote>{t(`verification.requirements.${kind}`)}</StepNote>;
  return (
    <>
      <FileSummary document={document} />
      {document.status === 'under_review' && <Notice message={t('verification.reviewNotice')} />}
      {document.status === 'rejected' && (
        <Notice tint="negative" icon={CircleAlert} message={document.reason} />
      )}
    </>
  );
}

/** Shows the document of `kind`; `document` is undefined until one is uploaded. */
export function DocumentCard({ kind, document, isProfileComplete }) {
  const { t } = useTranslation();
  const upload = useDocumentUpload(kind);
  const isUnsent = document?.status === 'uploaded';

  return (
    <StepCard
      icon={ICONS[kind]}
      title={t(`verification.kinds.${kind}`)}
      trailing={document && !upload.isPending && <StatusPill status={document.status} />}
    >
      {upload.isPending ? (
        <UploadProgress
          fileName={upload.fileName}
          progress={upload.progress}
          onCancel={upload.cancel}
        />
      ) : (
        <>
          <DocumentStatus kind={kind} document={document} />
          {isUnsent && <SubmitControls document={document} isProfileComplete={isProfileComplete} />}
          {!isDocumentLocked(document) && (
            <UploadControls
              kind={kind}
              upload={upload}
              isSecondary={isUnsent || !isProfileComplete}
            />
          )}
        </>
      )}
    </StepCard>
  );
}
