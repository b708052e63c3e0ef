import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../i18n/numbers';
import { showSuccess } from '../../services/shell/feedback';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

const CHANNELS = [
  { name: 'email', icon: Mail, createUrl: (email) => `mailto:${email}` },
  { name: 'phone', icon: Phone, createUrl: (phone) => `tel:${phone.replace(/[^+\d]/g, '')}` },
  { name: 'url', icon: Globe, createUrl: (url) => url },
];

/** A row for each contact. It opens the phone's app for it, or copies it if there is none. */
export function SupportContacts({ contacts }) {
  const { t } = useTranslation();

  async function openContact({ name, createUrl }) {
    try {
      await openURL(createUrl(contacts[name]));
    } catch {
      await setStringAsync(contacts[name]);
      showSuccess(t('common.copied'));
    }
  }

  return (
    <ListCard>
      {CHANNELS.filter(({ name }) => contacts[name]).map((channel) => (
        <ListRow
          key={channel.name}
          role="link"
          icon={channel.icon}
          title={t(`help.contacts.${channel.name}`)}
          subtitle={isolateLeftToRight(contacts[channel.name])}
          trailingIcon={ExternalLink}
          onPress={() => openContact(channel)}
        />
      ))}
    </ListCard>
  );
}
