import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Portal } from 'react-native-paper';

/**
 * Hosts one screen's sheets, with its dialogs above them. A screen that is pushed meanwhile, such
 * as Sign-in after an expired session, then covers both, and they keep their state.
 */
export function ScreenOverlays({ children }) {
  return (
    <Portal.Host>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </Portal.Host>
  );
}
