import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

/** `stepIndex` is null outside the tutorial. `bounds` maps a target's name to its window rectangle. */
export const useTutorialStore = create(() => ({ stepIndex: null, returnPath: '/', bounds: {} }));

export function setTargetBounds(name, rectangle) {
  const { bounds } = useTutorialStore.getState();
  if (shallow(bounds[name], rectangle)) return;
  useTutorialStore.setState({ bounds: { ...bounds, [name]: rectangle } });
}
