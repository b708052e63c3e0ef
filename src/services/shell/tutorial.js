import { TUTORIAL_STEPS } from '../../constants/tutorial';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTutorialStore } from '../../stores/tutorialStore';
import { openFromTabs } from './openFromTabs';

/** Shows the first step over the Dashboard, which the caller opens. The end opens `returnPath`. */
export function startTutorial(returnPath) {
  useTutorialStore.setState({ stepIndex: 0, returnPath });
}

export function finishTutorial() {
  useTutorialStore.setState({ stepIndex: null });
  useSettingsStore.setState({ tutorialDone: true });
  openFromTabs(useTutorialStore.getState().returnPath);
}

/** A `stepIndex` before the first step or after the last one finishes the tutorial. */
export function showTutorialStep(stepIndex) {
  const step = TUTORIAL_STEPS[stepIndex];
  if (!step) {
    finishTutorial();
    return;
  }
  useTutorialStore.setState({ stepIndex });
  openFromTabs(step.path);
}
