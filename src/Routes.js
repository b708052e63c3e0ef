import { ExpoRoot } from 'expo-router';

import '../global.css';

const routeContext = require.context('../app');

export function Routes() {
  return <ExpoRoot context={routeContext} />;
}
