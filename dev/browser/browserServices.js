/** Stand-ins for the native services, for the browser preview and the end-to-end tests. */
import { CheckoutView } from './CheckoutView';
import { DatePicker } from './DatePicker';
import { documentCapture } from './documentCapture';
import { sharing } from './sharing';

const secureStorage = {
  getItemAsync: async (key) => localStorage.getItem(`secure.${key}`),
  setItemAsync: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItemAsync: async (key) => localStorage.removeItem(`secure.${key}`),
};

const layoutDirection = {
  isRightToLeft: () => localStorage.getItem('direction') === 'rtl',
  async setRightToLeft(isRightToLeft) {
    localStorage.setItem('direction', isRightToLeft ? 'rtl' : 'ltr');
    // A phone restarts at its initial route too.
    location.assign('/');
  },
};

/** A page cannot rotate its window; the chart fills whatever shape it has. */
const screenOrientation = { async lockLandscape() {}, async lockPortrait() {} };

export const browserServices = {
  secureStorage,
  layoutDirection,
  screenOrientation,
  sharing,
  documentCapture,
  CheckoutView,
  DatePicker,
};
