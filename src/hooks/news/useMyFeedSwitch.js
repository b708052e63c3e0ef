import { requireSignIn } from '../../services/session/signInPrompt';
import { useNewsStore } from '../../stores/newsStore';
import { useIsSignedIn } from '../session/useSession';

function switchMyFeed(isOn) {
  if (isOn) requireSignIn(() => useNewsStore.setState({ isMyFeedOn: true }));
  else useNewsStore.setState({ isMyFeedOn: false });
}

/** The "My feed" switch that the News tab and the stream share. A guest is asked to sign in. */
export function useMyFeedSwitch() {
  const isSignedIn = useIsSignedIn();
  const isMyFeedOn = useNewsStore((state) => state.isMyFeedOn) && isSignedIn;
  return { isMyFeedOn, switchMyFeed };
}
