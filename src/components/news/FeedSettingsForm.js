import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FEED_SYMBOLS, NEWS_CATEGORIES } from '../../constants/news';
import { useFeedPreferencesEditor } from '../../hooks/news/useFeedPreferences';
import { getErrorMessage } from '../../i18n/errors';
import { getInstrumentName } from '../../i18n/names';
import { showNotification } from '../../services/shell/feedback';
import { resetNewsFilter } from '../../stores/newsStore';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { InstrumentSheet } from '../market/InstrumentSheet';

function CategoryChoices({ categories, onToggle }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('news.feed.categories')} />
      <ChipGroup>
        {NEWS_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`news.categories.${category}`)}
            selected={categories.includes(category)}
            onPress={() => onToggle(category)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

function InstrumentChoices({ symbols, onToggle }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleWithinLimit(symbol) {
    if (symbols.includes(symbol) || symbols.length < MAX_FEED_SYMBOLS) onToggle(symbol);
    else showNotification({ title: t('news.feed.limit', { limit: MAX_FEED_SYMBOLS }) });
  }

  return (
    <View>
      <SectionHeader title={t('news.feed.instruments')} />
      <ListCard>
        {symbols.map((symbol) => (
          <ListRow
            key={symbol}
            title={symbol}
            subtitle={getInstrumentName(symbol)}
            leading={<InstrumentIcon symbol={symbol} size={30} />}
            trailing={
              <IconButton
                plain
                icon={X}
                tone="textSecondary"
                label={t('news.feed.removeInstrument', { symbol })}
                onPress={() => onToggle(symbol)}
                className="-me-3"
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          tone="accentText"
          title={t('news.feed.addInstruments')}
          trailingIcon={null}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <InstrumentSheet
        multiple
        visible={isSheetOpen}
        title={t('news.feed.addInstruments')}
        selectedValues={symbols}
        onSelect={toggleWithinLimit}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

function showMyFeed() {
  resetNewsFilter({ isMyFeedOn: true });
  router.dismissTo('/news');
}

export function FeedSettingsForm({ savedPreferences }) {
  const { t } = useTranslation();
  const { preferences, toggleValue, error, retrySave } = useFeedPreferencesEditor(savedPreferences);
  const { categories, symbols } = preferences;
  const footer = (
    <>
      {error && (
        <Notice
          tint="negative"
          message={t('news.feed.saveError', { reason: getErrorMessage(error) })}
          action={{ label: t('common.retry'), onPress: retrySave }}
        />
      )}
      <Button
        label={t('news.feed.show')}
        disabled={Boolean(error) || categories.length + symbols.length === 0}
        onPress={showMyFeed}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <Text tone="textSecondary">{t('news.feed.explanation')}</Text>
      <CategoryChoices
        categories={categories}
        onToggle={(category) => toggleValue('categories', category)}
      />
      <InstrumentChoices symbols={symbols} onToggle={(symbol) => toggleValue('symbols', symbol)} />
    </ScrollBody>
  );
}
