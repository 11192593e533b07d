import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/Button';
import { TextButton } from '@/src/components/ui/TextButton';
import type { Credential, SignInButtonProps } from '@/src/services/identity';

/** The dev server accepts any token: `user:<name>` is a profile of its own, others the sample. */
async function createCredential(identityToken: string): Promise<Credential> {
  return { provider: 'apple', subject: identityToken, identityToken, authorizationCode: 'dev' };
}

export function DevSignInButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <View>
      <Button
        label="Sign in with the sample account"
        onPress={() => onPress(() => createCredential('sample'))}
      />
      <TextButton
        label="Use an empty account"
        onPress={() => onPress(() => createCredential('user:New Geologist'))}
      />
    </View>
  );
}
