import { useTranslation } from 'react-i18next';

import { Pill } from '../src/components/common/Pill';
import { Screen } from '../src/components/common/Screen';
import { KeepAwakeSwitch } from '../src/components/news/KeepAwakeSwitch';
import { NewsList } from '../src/components/news/NewsList';
import { StreamRow } from '../src/components/news/StreamRow';
import { BREAKING_FILTER } from '../src/constants/news';
import { useConnectionStore } from '../src/stores/connectionStore';

export default function StreamScreen() {
  const { t } = useTranslation();
  const isConnected = useConnectionStore((state) => state.isConnected);
  const status = isConnected ? (
    <Pill tint="negative" label={t('news.stream.live')} />
  ) : (
    <Pill label={t('news.stream.connecting')} />
  );
  return (
    <Screen title={t('news.stream.title')} actions={status}>
      <KeepAwakeSwitch />
      <NewsList filter={BREAKING_FILTER} Row={StreamRow} />
    </Screen>
  );
}
