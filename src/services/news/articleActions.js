import { openURL } from 'expo-linking';

import { formatDate } from '../../i18n/dates';
import { services } from '../providedServices';
import { showError } from '../shell/feedback';

const MAX_FILE_NAME_LENGTH = 50;

/** Leaves out what a file system or a file URI reserves. */
function buildFileName(headline) {
  const name = headline.replace(/[\s\\/:*?"<>|%#.[\]{}^`]+/g, ' ');
  return `${[...name].slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'article'}.txt`;
}

export function shareArticle({ headline, source, publishedAt, body, url }) {
  const byline = `${source}, ${formatDate(publishedAt, 'fullTime')}`;
  const text = [headline, byline, body, url].filter(Boolean).join('\n\n');
  services.sharing
    .shareText({ title: headline, fileName: buildFileName(headline), text })
    .catch(showError);
}

export function openArticleSource({ url }) {
  openURL(url).catch(showError);
}
