import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Routes } from './Routes';
import { provideServices } from './services/providedServices';

/** Starts the app with the services of one entry point. `Root` must render `Routes`. */
export function registerApp(services, Root = Routes) {
  provideServices(services);
  preventAutoHideAsync();
  registerRootComponent(Root);
}
