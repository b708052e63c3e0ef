import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { updateUser } from '../../services/api/auth';
import { completeDeletion } from '../../services/session/deletion';
import { revokeSignedOutSessions, saveUser } from '../../services/session/session';
import { resolveSubmissions } from '../../services/session/submissions';
import { useConnectionStore } from '../../stores/connectionStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';

/** Opens Sign-in when the session expires, and keeps the server's copy of the user current. */
export function useSessionSync() {
  const { language } = useTranslation().i18n;
  const user = useSessionStore((state) => state.user);
  const isExpired = useSessionStore((state) => state.isExpired);
  const isDeleted = useSessionStore((state) => state.isDeleted);
  const isConnected = useConnectionStore((state) => state.isConnected);
  const tutorialDone = useSettingsStore((state) => state.tutorialDone);

  useEffect(() => {
    if (isDeleted) completeDeletion();
    else if (isExpired) router.navigate('/sign-in');
  }, [isExpired, isDeleted]);

  useEffect(() => {
    if (!isConnected) return;
    revokeSignedOutSessions();
    resolveSubmissions();
  }, [isConnected]);

  useEffect(() => {
    if (!user || !isConnected) return;
    if (user.language === language && (user.tutorialDone || !tutorialDone)) return;
    // After a failure the values still differ, so the next connection sends them again.
    updateUser({ language, tutorialDone: tutorialDone || user.tutorialDone }).then(
      saveUser,
      () => {},
    );
  }, [user, isConnected, language, tutorialDone]);
}
