import { format } from 'date-fns/format';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { findLanguage } from '../../i18n/languages';
import { isolateLeftToRight } from '../../i18n/numbers';
import { showError, showSuccess } from '../../services/shell/feedback';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { describeLocation, formatSchedule } from './seminarText';

function openMap({ venue, city }) {
  const address = encodeURIComponent(`${venue}, ${city}`);
  const url =
    Platform.OS === 'ios' ? `https://maps.apple.com/?q=${address}` : `geo:0,0?q=${address}`;
  openURL(url).catch(showError);
}

function OnlineRow({ seminar }) {
  const { t } = useTranslation();
  const { registrationId, joiningUrl } = seminar;
  const rowProps = { icon: Video, title: describeLocation(seminar) };

  async function copyJoiningUrl() {
    await setStringAsync(joiningUrl);
    showSuccess(t('common.copied'));
  }

  if (!joiningUrl) {
    return <ListRow {...rowProps} subtitle={!registrationId && t('seminars.joiningHint')} />;
  }
  return (
    <ListRow
      {...rowProps}
      label={t('seminars.copyLink')}
      subtitle={isolateLeftToRight(joiningUrl)}
      trailingIcon={Copy}
      onPress={copyJoiningUrl}
    />
  );
}

function VenueRow({ seminar }) {
  return (
    <ListRow
      icon={MapPin}
      title={seminar.city}
      subtitle={seminar.venue}
      trailingIcon={ExternalLink}
      onPress={seminar.venue ? () => openMap(seminar) : undefined}
    />
  );
}

export function SeminarFacts({ seminar }) {
  const { t } = useTranslation();
  const { startsAt, online, seats, taken } = seminar;
  const language = findLanguage(seminar.language);
  return (
    <ListCard>
      <ListRow
        icon={CalendarClock}
        title={formatSchedule(seminar)}
        subtitle={t('seminars.yourTime', { offset: isolateLeftToRight(format(startsAt, 'O')) })}
      />
      {online ? <OnlineRow seminar={seminar} /> : <VenueRow seminar={seminar} />}
      <ListRow
        icon={Languages}
        title={language.name}
        script={language.script}
        subtitle={t('seminars.language')}
      />
      <ListRow
        icon={UsersRound}
        title={t('seminars.takenSeats', { taken, seats })}
        subtitle={t('seminars.seats')}
      />
    </ListCard>
  );
}
