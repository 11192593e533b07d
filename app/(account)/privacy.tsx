import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AiDisclosure } from '@/src/components/profile/AiDisclosure';
import { Card } from '@/src/components/ui/Card';
import { FeatureRow } from '@/src/components/ui/FeatureRow';
import { ListCard } from '@/src/components/ui/ListCard';
import { ListRow } from '@/src/components/ui/ListRow';
import { ConsentCard } from '@/src/components/profile/ConsentCard';
import { RefreshNotice } from '@/src/components/ui/RefreshNotice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenContent } from '@/src/components/ui/ScreenContent';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { Section } from '@/src/components/ui/Section';
import { useServices } from '@/src/context/ServicesContext';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { logBackgroundError } from '@/src/lib/appError';
import { PROFILE_QUERY_KEY } from '@/src/lib/queries/profile';

export default function PrivacyScreen(): ReactElement {
  const { privacyPolicyUrl } = useServices();
  const refresh = useRefreshOnFocus(PROFILE_QUERY_KEY);
  return (
    <Screen>
      <ScreenHeader title="Privacy and AI" />
      <ScreenContent>
        <RefreshNotice {...refresh} />
        <Section title="AI analysis">
          <Card>
            <AiDisclosure />
          </Card>
          <ConsentCard />
        </Section>
        <Section title="Your data">
          <Card>
            <FeatureRow
              icon="person-outline"
              title="In your account"
              description="Your name, your e-mail if you shared it, your Fieldbook, purchases, challenge scores and reports. Photos are stored without their camera metadata."
            />
            <FeatureRow
              icon="trash-outline"
              title="After you delete an investigation"
              description="Its ID, any safety warning and any credit that it used stay until you delete your account. If you reported it, so do your reason and the model’s text."
            />
            <FeatureRow
              icon="person-remove-outline"
              title="After you delete your account"
              description="All of that is erased, on each of your signed-in phones too. We keep a scrambled form of your sign-in ID with this week’s scan count until Monday, and with the times of unfinished analyses for a day. We keep a scrambled form of each phone’s session for up to 90 days, and the network address of a sign-in for an hour."
            />
            <FeatureRow
              icon="cloud-outline"
              title="Other copies"
              description="Our backups expire as the privacy policy states. The AI provider and your app store keep their own records, under their own policies."
            />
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
