import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AiDisclosure } from '@/src/components/profile/AiDisclosure';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ListCard } from '@/src/components/ui/ListCard';
import { ListRow } from '@/src/components/ui/ListRow';
import { ConsentCard } from '@/src/components/profile/ConsentCard';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenContent } from '@/src/components/ui/ScreenContent';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { Section } from '@/src/components/ui/Section';
import { useServices } from '@/src/context/ServicesContext';
import { logBackgroundError } from '@/src/lib/appError';

export default function PrivacyScreen(): ReactElement {
  const { privacyPolicyUrl } = useServices();
  return (
    <Screen>
      <ScreenHeader title="Privacy and AI" />
      <ScreenContent>
        <Section title="AI analysis">
          <Card>
            <AiDisclosure />
          </Card>
          <ConsentCard />
        </Section>
        <Section title="Your data">
          <Card>
            <AppText color="textSecondary">
              Your account holds your name, your e-mail if you shared it, your Fieldbook, your
              purchases and your challenge scores. Photos are stored without their camera metadata.
              Deleting your account erases all of it.
            </AppText>
          </Card>
          <ListCard>
            <ListRow
              icon="document-text-outline"
              label="Privacy policy"
              onPress={() => Linking.openURL(privacyPolicyUrl).catch(logBackgroundError)}
            />
          </ListCard>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
