import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Portal } from 'react-native-paper';
import { useSessionStore } from '../../stores/sessionStore';

/**
 * Hosts one screen's sheets, with its dialogs above them. A screen that is pushed meanwhile, such
 * as Sign-in after an expired session, then covers both, and they keep their state. When a user
 * leaves the phone the screen remounts, which discards its forms, sheets and query observers.
 */
export function ScreenOverlays({ route, children }) {
  // Sign-in is still open while it replaces the user.
  const key = useSessionStore((state) => (route.name === 'sign-in' ? 0 : state.signOutCount));
  return (
    <Portal.Host key={key}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </Portal.Host>
  );
}
