import { captureRef } from 'react-native-view-shot';

/** A browser has no share sheet for files, so it downloads the picture that a phone would share. */
export const sharing = {
  async shareView(viewRef) {
    const link = document.createElement('a');
    link.href = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    link.download = 'tickwire.png';
    link.click();
  },
};
