import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What a user without an account last typed into Position size; never a real account's values. */
export const useCalculatorStore = create(
  persist(() => ({ balance: null, leverage: '30', currency: 'USD' }), {
    name: 'calculator',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
