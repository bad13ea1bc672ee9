import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from '@/components/shell/TabBar';
import { useIsTablet } from '@/hooks/useIsTablet';

export default function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  // The rail already clears the left inset that each screen adds.
  const railOptions = useIsTablet() && ({ tabBarPosition: 'left', sceneStyle: { marginLeft: -insets.left } } as const);
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, ...railOptions }} />;
}
