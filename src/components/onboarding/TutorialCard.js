import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { TUTORIAL_STEPS } from '../../constants/tutorial';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { StepIcon } from './StepIcon';

function StepProgress({ stepIndex }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {TUTORIAL_STEPS.map(({ name }, index) => (
        <View
          key={name}
          className={`h-1 flex-1 rounded-full ${index <= stepIndex ? 'bg-accent' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}

export function TutorialCard({ stepIndex, onNext, onSkip }) {
  const { t } = useTranslation();
  const step = TUTORIAL_STEPS[stepIndex];
  const isLastStep = stepIndex === TUTORIAL_STEPS.length - 1;
  const title = t(`tutorial.steps.${step.name}.title`);
  const message = t(`tutorial.steps.${step.name}.message`);

  // A screen reader's focus stays on Next, so each step is read out.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}\n${message}`);
  }, [title, message]);

  return (
    <Card testID="tutorialCard" className="shrink gap-3 p-4">
      <StepProgress stepIndex={stepIndex} />
      <ScrollView alwaysBounceVertical={false} className="grow-0" contentContainerClassName="gap-2">
        <View className="flex-row items-center gap-3">
          <StepIcon step={step} />
          <View className="flex-1">
            <Text variant="caption" tone="textSecondary">
              {t('tutorial.progress', { step: stepIndex + 1, total: TUTORIAL_STEPS.length })}
            </Text>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </View>
        </View>
        <Text variant="label" weight="regular">
          {message}
        </Text>
      </ScrollView>
      <View className="flex-row gap-2.5">
        {!isLastStep && (
          <Button
            variant="secondary"
            label={t('tutorial.skip')}
            onPress={onSkip}
            className="flex-1"
          />
        )}
        <Button
          label={isLastStep ? t('common.done') : t('tutorial.next')}
          onPress={onNext}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
