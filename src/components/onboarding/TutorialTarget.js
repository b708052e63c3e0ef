import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { TUTORIAL_STEPS } from '../../constants/tutorial';
import { setTargetBounds, useTutorialStore } from '../../stores/tutorialStore';

/** `onLayout` misses a move of an ancestor, such as when the offline banner appears. */
const MEASURE_INTERVAL_MS = 200;

/** A View that reports its window bounds, with the spotlight's `padding`, while a step names it. */
export function TutorialTarget({ name, padding = 6, ...props }) {
  const viewRef = useRef(null);
  const isActive = useTutorialStore(({ stepIndex }) =>
    Boolean(TUTORIAL_STEPS[stepIndex]?.targets.includes(name)),
  );

  useEffect(() => {
    if (!isActive) return undefined;
    const measureView = () =>
      viewRef.current?.measureInWindow((x, y, width, height) =>
        setTargetBounds(name, width > 0 ? { x, y, width, height, padding } : undefined),
      );
    measureView();
    const timer = setInterval(measureView, MEASURE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setTargetBounds(name, undefined);
    };
  }, [isActive, name, padding]);

  return <View ref={viewRef} collapsable={false} {...props} />;
}
