import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { TabBar } from '@/src/components/ui/TabBar';
import { useAccount } from '@/src/context/AccountContext';

export default function TabsLayout(): ReactElement {
  const { draftStore } = useAccount();
  // Reopens the form if it was open when the system ended the app, as Android does for the camera.
  useEffect(() => {
    if (draftStore.state.getState().openDraft) router.navigate('/capture');
  }, [draftStore]);
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
