import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { Avatar } from '@/src/components/ui/Avatar';
import { ListCard } from '@/src/components/ui/ListCard';
import { ListRow } from '@/src/components/ui/ListRow';
import { DeleteAccountDialog } from '@/src/components/profile/DeleteAccountDialog';
import { SignOutDialog } from '@/src/components/profile/SignOutDialog';
import { RefreshNotice } from '@/src/components/ui/RefreshNotice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenContent } from '@/src/components/ui/ScreenContent';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { Section } from '@/src/components/ui/Section';
import { TextEntryDialog } from '@/src/components/ui/TextEntryDialog';
import { useAccount } from '@/src/context/AccountContext';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { PROFILE_QUERY_KEY, updateDisplayName, useProfile } from '@/src/lib/queries/profile';
import { zDisplayName } from '@/src/lib/api/generated/zod.gen';
import { spacing } from '@/src/theme';

const PROVIDER_LABELS = { apple: 'Apple', google: 'Google', unknown: 'your account' };

export default function ProfileScreen(): ReactElement {
  const account = useAccount();
  const profileRefresh = useRefreshOnFocus(PROFILE_QUERY_KEY);
  const { displayName, email, provider, creditBalance } = useProfile();
  const [overlay, setOverlay] = useState<'name' | 'signOut' | 'delete' | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <ScreenContent>
        <RefreshNotice {...profileRefresh} />
        <View style={styles.identity}>
          <Avatar displayName={displayName} isLarge />
          <AppText variant="title" isCentered style={styles.name}>
            {displayName}
          </AppText>
          <AppText color="textMuted">Signed in with {PROVIDER_LABELS[provider]}</AppText>
        </View>
        <Section title="Contact">
          <ListCard>
            <ListRow
              icon="person-outline"
              label="Name"
              value={displayName}
              onPress={() => setOverlay('name')}
            />
            <ListRow icon="mail-outline" label="E-mail" value={email ?? 'Not shared'} />
          </ListCard>
        </Section>
        <Section title="Account">
          <ListCard>
            <ListRow
              icon="layers-outline"
              label="Credits and purchases"
              value={String(creditBalance)}
              onPress={() => router.navigate('/store')}
            />
            <ListRow
              icon="shield-checkmark-outline"
              label="Privacy and AI"
              onPress={() => router.navigate('/privacy')}
            />
            <ListRow
              icon="log-out-outline"
              label="Sign out"
              onPress={() => setOverlay('signOut')}
            />
          </ListCard>
          <ListCard>
            <ListRow
              icon="trash-outline"
              label="Delete account"
              isDestructive
              onPress={() => setOverlay('delete')}
            />
          </ListCard>
        </Section>
        <AppText variant="mono" color="textMuted" isCentered>
          Handlens {Constants.expoConfig?.version}
        </AppText>
      </ScreenContent>
      {overlay === 'name' && (
        <TextEntryDialog
          title="Your name"
          label="Display name"
          schema={zDisplayName}
          initialText={displayName}
          onSave={(text, expectedText) => updateDisplayName(account, text, expectedText)}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'signOut' && <SignOutDialog onClose={() => setOverlay(null)} />}
      {overlay === 'delete' && <DeleteAccountDialog onClose={() => setOverlay(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.lg },
  name: { marginTop: spacing.md },
});
