import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../src/components/common/Chip';
import { EmptyState } from '../src/components/common/EmptyState';
import { KeepAwakeToggle } from '../src/components/common/KeepAwakeButton';
import { Pill } from '../src/components/common/Pill';
import { Screen } from '../src/components/common/Screen';
import { Text } from '../src/components/common/Text';
import { MyFeedList } from '../src/components/news/MyFeedList';
import { NewsList } from '../src/components/news/NewsList';
import { StreamRow } from '../src/components/news/StreamRow';
import { BREAKING_FILTER } from '../src/constants/news';
import { useMyFeedSwitch } from '../src/hooks/news/useMyFeedSwitch';
import { useStreamReleases } from '../src/hooks/news/useStreamReleases';
import { useConnectionStore } from '../src/stores/connectionStore';
import { useNewsStore } from '../src/stores/newsStore';

function StreamActions() {
  const { t } = useTranslation();
  const isConnected = useConnectionStore((state) => state.isConnected);
  const isKeepAwakeOn = useNewsStore((state) => state.isKeepAwakeOn);
  return (
    <>
      {isConnected ? (
        <Pill tint="negative" label={t('news.stream.live')} />
      ) : (
        <Pill label={t('news.stream.connecting')} />
      )}
      <KeepAwakeToggle
        isOn={isKeepAwakeOn}
        onChange={(isOn) => useNewsStore.setState({ isKeepAwakeOn: isOn })}
      />
    </>
  );
}

export default function StreamScreen() {
  const { t } = useTranslation();
  const { isMyFeedOn, switchMyFeed } = useMyFeedSwitch();
  const releaseItems = useStreamReleases();
  const List = isMyFeedOn ? MyFeedList : NewsList;
  const emptyFeed = (
    <EmptyState
      icon={SearchX}
      title={t('news.emptyFilter')}
      action={{ label: t('news.showAll'), onPress: () => switchMyFeed(false) }}
    />
  );
  return (
    <Screen title={t('news.stream.title')} actions={<StreamActions />}>
      <View className="flex-row items-center gap-2 px-4">
        <Chip label={t('news.all')} selected={!isMyFeedOn} onPress={() => switchMyFeed(false)} />
        <Chip label={t('news.myFeed')} selected={isMyFeedOn} onPress={() => switchMyFeed(true)} />
        <Text variant="micro" tone="textSecondary" align="end" className="flex-1">
          {t('news.stream.pipsSince')}
        </Text>
      </View>
      <List
        filter={BREAKING_FILTER}
        releaseItems={releaseItems}
        Row={StreamRow}
        emptyState={isMyFeedOn ? emptyFeed : undefined}
      />
    </Screen>
  );
}
