import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const GUEST_ID = 'guest';

/** The chart drawings on this phone, as `drawings[userId][symbol]`. Signing out keeps them. */
export const useDrawingStore = create(
  persist(() => ({ drawings: {} }), {
    name: 'drawings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function saveDrawings(userId, symbol, symbolDrawings) {
  useDrawingStore.setState(({ drawings }) => ({
    drawings: { ...drawings, [userId]: { ...drawings[userId], [symbol]: symbolDrawings } },
  }));
}

export async function deleteDrawings(userId) {
  if (!useDrawingStore.persist.hasHydrated()) await useDrawingStore.persist.rehydrate();
  const { [userId]: deletedDrawings, ...drawings } = useDrawingStore.getState().drawings;
  if (deletedDrawings) useDrawingStore.setState({ drawings });
}
