import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '../src/components/common/Card';
import { Screen } from '../src/components/common/Screen';
import { ScrollBody } from '../src/components/common/ScrollBody';
import { SectionHeader } from '../src/components/common/SectionHeader';
import { SegmentedControl } from '../src/components/common/SegmentedControl';
import { Text } from '../src/components/common/Text';
import { ReplayTutorialRow } from '../src/components/onboarding/ReplayTutorialRow';
import { AccountSection } from '../src/components/settings/AccountSection';
import { DeleteDataRow } from '../src/components/settings/DeleteDataRow';
import { HelpRow } from '../src/components/settings/HelpRow';
import { LanguageRow } from '../src/components/settings/LanguageRow';
import { LegalLinks } from '../src/components/settings/LegalLinks';
import { PushRow } from '../src/components/settings/PushRow';
import { useSettingsStore } from '../src/stores/settingsStore';

const THEMES = ['system', 'dark', 'light'];

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { theme } = useSettingsStore();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <AccountSection />
        <ListCard>
          <LanguageRow />
          <PushRow />
          <ReplayTutorialRow />
          <HelpRow />
        </ListCard>
        <View>
          <SectionHeader title={t('settings.appearance')} />
          <SegmentedControl
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => useSettingsStore.setState({ theme: value })}
          />
        </View>
        <View>
          <SectionHeader title={t('settings.legal')} />
          <LegalLinks />
        </View>
        <DeleteDataRow />
        <Text variant="caption" tone="textSecondary" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
