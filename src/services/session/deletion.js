import { router } from 'expo-router';

import { i18n } from '../../i18n';
import { showError, showSuccess } from '../shell/feedback';
import { clearDeletedSession } from './session';

/** Runs when the server confirms the deletion, or refuses a later request because of it. */
export function completeDeletion() {
  clearDeletedSession().catch(showError);
  router.dismissTo('/');
  showSuccess(i18n.t('deletion.done'));
}
