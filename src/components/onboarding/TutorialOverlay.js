import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TUTORIAL_STEPS } from '../../constants/tutorial';
import { useBackHandler } from '../../hooks/common/useBackHandler';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { finishTutorial, showTutorialStep } from '../../services/shell/tutorial';
import { useTutorialStore } from '../../stores/tutorialStore';
import { layOutTutorial } from '../../utils/onboarding/tutorialLayout';
import { Spotlight } from './Spotlight';
import { TutorialCard } from './TutorialCard';

const HEADER_CLEARANCE = 64;
const TAB_BAR_CLEARANCE = 68;

/** Blocks the screen beneath it. The card stays clear of the step's first target and the tabs. */
export function TutorialOverlay({ stepIndex }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const step = TUTORIAL_STEPS[stepIndex];
  const { height } = useWindowDimensions();
  const bounds = useTutorialStore((state) => state.bounds);
  const [targetName, tabName] = step.targets;
  const { cardTop, cardBottom, target } = layOutTutorial({
    target: bounds[targetName],
    top: insets.top + HEADER_CLEARANCE,
    bottom: height - insets.bottom - TAB_BAR_CLEARANCE,
    isCardAtTop: step.isCardAtTop,
  });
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
      <Spotlight
        bounds={{ [targetName]: target, ...(tabName && { [tabName]: bounds[tabName] }) }}
      />
      <View
        className={`flex-1 px-4 ${step.isCardAtTop ? 'justify-start' : 'justify-end'}`}
        style={{ paddingTop: cardTop, paddingBottom: height - cardBottom }}
      >
        <TutorialCard stepIndex={stepIndex} onNext={showNextStep} onSkip={finishTutorial} />
      </View>
    </View>
  );
}
