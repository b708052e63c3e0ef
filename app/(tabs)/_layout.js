import { Tabs } from 'expo-router/js-tabs';

import { TAB_ICONS, TabBar } from '../../src/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
