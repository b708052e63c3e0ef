import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { SignInGate } from '../src/components/common/SignInGate';
import { FeedSettingsForm } from '../src/components/news/FeedSettingsForm';
import { useFeedPreferences } from '../src/hooks/news/useFeedPreferences';

export default function FeedSettingsScreen() {
  const { t } = useTranslation();
  const query = useFeedPreferences();
  return (
    <Screen title={t('news.feed.title')}>
      <SignInGate
        icon={SlidersHorizontal}
        title={t('news.feed.signInTitle')}
        message={t('news.feed.signInMessage')}
      >
        <QueryBoundary query={query} errorTitle={t('news.feed.loadError')}>
          {(preferences) => <FeedSettingsForm savedPreferences={preferences} />}
        </QueryBoundary>
      </SignInGate>
    </Screen>
  );
}
