import type { SignInRequest } from '@/src/lib/api/generated/types.gen';

export interface Credential extends SignInRequest {
  /** The provider's ID for the user. */
  subject: string;
}

/** Shows the platform's sign-in prompt. Resolves to null when the user cancels. */
export type CredentialRequest = () => Promise<Credential | null>;

export interface SignInButtonProps {
  onPress: (requestCredential: CredentialRequest) => void;
}
