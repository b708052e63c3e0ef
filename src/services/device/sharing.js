import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export const sharing = {
  /**
   * Opens the share sheet with a PNG of `viewRef`. A cancelled sheet resolves like a completed one.
   * The file is not released here, because the receiving app may read it after the sheet closes.
   */
  async shareView(viewRef, { title }) {
    if (!(await isAvailableAsync())) {
      throw Object.assign(new Error('expo-sharing is unavailable.'), { reason: 'unavailable' });
    }
    const uri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    await shareAsync(uri, { dialogTitle: title, mimeType: 'image/png', UTI: 'public.png' });
  },
};
