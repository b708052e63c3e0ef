import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TUTORIAL_STEPS } from '../../constants/tutorial';
import { useBackHandler } from '../../hooks/common/useBackHandler';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { finishTutorial, showTutorialStep } from '../../services/shell/tutorial';
import { Spotlight } from './Spotlight';
import { TutorialCard } from './TutorialCard';

const HEADER_CLEARANCE = 64;
const TAB_BAR_CLEARANCE = 76;

/** Blocks the screen beneath it. The card's position is fixed, so it needs no measured target. */
export function TutorialOverlay({ stepIndex }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const step = TUTORIAL_STEPS[stepIndex];
  useBackHandler(true, () => showTutorialStep(stepIndex - 1));

  function showNextStep() {
    playSelectionHaptic();
    showTutorialStep(stepIndex + 1);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t(`tutorial.steps.${step.name}.title`)}
      onAccessibilityEscape={finishTutorial}
      className="absolute inset-0"
    >
      <Spotlight targets={step.targets} />
      <View
        className={`flex-1 px-4 ${step.isCardAtTop ? 'justify-start' : 'justify-end'}`}
        style={{
          paddingTop: insets.top + HEADER_CLEARANCE,
          paddingBottom: insets.bottom + TAB_BAR_CLEARANCE,
        }}
      >
        <TutorialCard stepIndex={stepIndex} onNext={showNextStep} onSkip={finishTutorial} />
      </View>
    </View>
  );
}
