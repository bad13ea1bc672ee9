import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { useIsTablet } from '@/hooks/useIsTablet';

export default function TabsLayout(): ReactNode {
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, tabBarPosition }} />;
}
