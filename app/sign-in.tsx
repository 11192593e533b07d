import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/src/components/ui/AppText';
import { Disclaimer } from '@/src/components/ui/Disclaimer';
import { FeatureRow } from '@/src/components/ui/FeatureRow';
import { Logo } from '@/src/components/ui/Logo';
import { Notice } from '@/src/components/ui/Notice';
import { SignOutNotice } from '@/src/components/profile/SignOutNotice';
import { Spinner } from '@/src/components/ui/Spinner';
import { TextButton } from '@/src/components/ui/TextButton';
import { useServices } from '@/src/context/ServicesContext';
import { useSignIn } from '@/src/hooks/useSignIn';
import { logBackgroundError } from '@/src/lib/appError';
import { colors, radius, spacing } from '@/src/theme';

export default function SignInScreen(): ReactElement {
  const { SignInButton, privacyPolicyUrl } = useServices();
  const { status, startSignIn } = useSignIn();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <View style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
        <Image
          source={require('@/assets/images/sign-in.jpg')}
          alt=""
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.backdrop, 'transparent', colors.backdrop, colors.page]}
          locations={[0, 0.25, 0.75, 1]}
          style={StyleSheet.absoluteFill}
        />
        <Logo size={60} />
        <View>
          <AppText role="heading" variant="display" style={styles.name}>
            Handlens
          </AppText>
          <AppText color="textSecondary">Your geology field companion</AppText>
        </View>
      </View>
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}>
        <FeatureRow
          icon="eye-outline"
          color="observation"
          title="Observe"
          description="What is really in the photo"
        />
        <FeatureRow
          icon="bulb-outline"
          color="interpretation"
          title="Interpret"
          description="What it could be, and how likely"
        />
        <FeatureRow
          icon="flask-outline"
          color="verification"
          title="Verify"
          description="The test that tells the options apart"
        />
        <View style={styles.actions}>
          {status === 'idle' && <SignOutNotice />}
          {status === 'failed' && <Notice tone="error" message="Sign-in failed, try again" />}
          {status === 'pending' ? (
            <Spinner label="Signing in" style={styles.spinner} />
          ) : (
            <SignInButton onPress={startSignIn} />
          )}
        </View>
        <View>
          <Disclaimer />
          <TextButton
            label="Privacy policy"
            onPress={() => Linking.openURL(privacyPolicyUrl).catch(logBackgroundError)}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md, paddingHorizontal: spacing.xl },
  name: { fontSize: 40, lineHeight: 46 },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.md, marginTop: spacing.md },
  spinner: { height: 52, borderRadius: radius.md, backgroundColor: colors.control },
});
