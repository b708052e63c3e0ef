import { create } from 'zustand';

/**
 * How notifications reach this phone. `status` is `remote` (the server has its push token),
 * `local` (allowed, but there is no token), `off` (the app's setting), `denied` or `undetermined`
 * (the system's permission), or null while it is unknown. `reminderIds` holds the last local
 * schedule, or null before the first.
 */
export const usePushStore = create(() => ({ status: null, reminderIds: null }));
