import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { useLegalLinks } from '../../hooks/settings/useBrokerLinks';
import { showError } from '../../services/shell/feedback';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { QueryBoundary } from '../common/QueryBoundary';
import { ListSkeleton } from '../common/Skeleton';

const LINK_NAMES = ['termsUrl', 'privacyUrl', 'riskDisclosureUrl'];

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      compact
      query={useLegalLinks()}
      errorTitle={t('settings.legalError')}
      skeleton={<ListSkeleton rowCount={2} />}
    >
      {(links) => (
        <ListCard>
          {LINK_NAMES.map((name) => (
            <ListRow
              key={name}
              role="link"
              icon={FileText}
              title={t(`settings.legalLinks.${name}`)}
              trailingIcon={ExternalLink}
              onPress={() => openURL(links[name]).catch(showError)}
            />
          ))}
        </ListCard>
      )}
    </QueryBoundary>
  );
}
