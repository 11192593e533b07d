import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/src/lib/queries/profile';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { HeaderRow } from '../ui/HeaderRow';
import { Logo } from '../ui/Logo';
import { Touchable } from '../ui/Touchable';

export function HomeHeader(): ReactElement {
  const { displayName } = useProfile();
  const isOnline = useIsOnline();
  return (
    <HeaderRow style={styles.header}>
      <Logo size={30} />
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.name}>
        Handlens
      </AppText>
      {!isOnline && <Badge label="Offline" icon="cloud-offline-outline" />}
      <Touchable aria-label="Profile" onPress={() => router.navigate('/profile')}>
        <Avatar displayName={displayName} />
      </Touchable>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  name: { flex: 1 },
});
