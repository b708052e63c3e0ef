/** A browser has no share sheet for files, so it downloads the file that a phone would share. */
export const sharing = {
  async shareText({ fileName, text }) {
    const link = document.createElement('a');
    link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
    link.download = fileName;
    link.click();
  },
};
