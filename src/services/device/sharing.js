import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** expo-sharing takes only local files, so `text` is written to the cache directory first. */
  async shareText({ title, fileName, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: 'text/plain',
      UTI: 'public.plain-text',
    });
  },
};
