import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../src/components/common/EmptyState';
import { Screen } from '../../src/components/common/Screen';
import { SearchField } from '../../src/components/common/SearchField';
import { Switch } from '../../src/components/common/Switch';
import { Text } from '../../src/components/common/Text';
import { MyFeedList } from '../../src/components/news/MyFeedList';
import { NewsActions } from '../../src/components/news/NewsActions';
import { NewsList } from '../../src/components/news/NewsList';
import { NewsRow } from '../../src/components/news/NewsRow';
import { TopicChips } from '../../src/components/news/TopicChips';
import { useDebouncedValue } from '../../src/hooks/common/useDebouncedValue';
import { useMyFeedSwitch } from '../../src/hooks/news/useMyFeedSwitch';
import { resetNewsFilter, useNewsStore } from '../../src/stores/newsStore';

const setSearchText = (searchText) => useNewsStore.setState({ searchText });
const setTopic = (topic) => useNewsStore.setState({ topic });
const showAllNews = () => resetNewsFilter({ isMyFeedOn: false });

export default function NewsScreen() {
  const { t } = useTranslation();
  const { searchText, topic } = useNewsStore();
  const query = useDebouncedValue(searchText.trim());
  const { isMyFeedOn, switchMyFeed } = useMyFeedSwitch();
  const isFiltered = Boolean(query || topic.category || topic.kind || isMyFeedOn);
  const List = isMyFeedOn ? MyFeedList : NewsList;

  const noMatches = (
    <EmptyState
      icon={SearchX}
      title={query ? t('news.noMatches', { query }) : t('news.emptyFilter')}
      action={{ label: t('news.showAll'), onPress: showAllNews }}
    />
  );

  return (
    <Screen tab title={t('tabs.news')} actions={<NewsActions />}>
      <View className="flex-row items-center gap-2.5 px-4">
        <SearchField
          label={t('news.search')}
          value={searchText}
          onChangeText={setSearchText}
          className="flex-1"
        />
        <Text aria-hidden variant="secondary" weight="semibold" className="max-w-[25%]">
          {t('news.myFeed')}
        </Text>
        <View>
          <Switch label={t('news.myFeed')} value={isMyFeedOn} onValueChange={switchMyFeed} />
        </View>
      </View>
      <TopicChips topic={topic} onChange={setTopic} />
      <List
        filter={{ ...topic, q: query || undefined }}
        Row={NewsRow}
        emptyState={isFiltered ? noMatches : undefined}
      />
    </Screen>
  );
}
