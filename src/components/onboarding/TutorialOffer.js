import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TUTORIAL_STEPS } from '../../constants/tutorial';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ScrollBody } from '../common/ScrollBody';
import { OnboardingHeader } from './OnboardingHeader';
import { StepIcon } from './StepIcon';

export function TutorialOffer({ onAccept, onDecline, onBack }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('onboarding.start')} onPress={onAccept} />
      <Button variant="plain" label={t('onboarding.decline')} onPress={onDecline} />
    </>
  );
  return (
    <ScrollBody className="justify-center gap-3 px-4" footer={footer}>
      <OnboardingHeader title={t('onboarding.offerTitle')} message={t('onboarding.offerMessage')} />
      <ListCard>
        {TUTORIAL_STEPS.map((step) => (
          <ListRow
            key={step.name}
            leading={<StepIcon step={step} />}
            title={t(`tutorial.steps.${step.name}.title`)}
            subtitle={t(`tutorial.steps.${step.name}.summary`)}
          />
        ))}
      </ListCard>
      {/* An icon, so that a user who chose a language by mistake can recognise it. */}
      <View className="absolute start-4 top-2">
        <IconButton icon={Languages} label={t('settings.language')} onPress={onBack} />
      </View>
    </ScrollBody>
  );
}
