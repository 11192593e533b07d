import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/src/components/ui/TabBar';
import { useFormRestoration } from '@/src/hooks/useFormRestoration';

export default function TabsLayout(): ReactElement {
  useFormRestoration();
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
