import { create } from 'zustand';

/** The notifications that have not yet had their full time as a toast, oldest first. */
export const useToastStore = create(() => ({ notifications: [] }));
