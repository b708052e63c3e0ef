import * as SecureStore from 'expo-secure-store';

import { CheckoutView } from './CheckoutView';
import { DatePicker } from './DatePicker';
import { documentCapture } from './documentCapture';
import { layoutDirection } from './layoutDirection';
import { screenOrientation } from './screenOrientation';
import { sharing } from './sharing';

/** The services that need a phone but no account with Google or Apple. */
export const nativeServices = {
  secureStorage: SecureStore,
  layoutDirection,
  screenOrientation,
  sharing,
  documentCapture,
  CheckoutView,
  DatePicker,
};
