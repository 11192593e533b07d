import type { Services } from '@/src/services/services';

const DEV_SERVER_PORT = 3000;

/** The dev server runs beside Metro, on `metroHostname`, unless EXPO_PUBLIC_API_URL is set. */
export function getDevSettings(
  metroHostname: string,
): Pick<Services, 'apiUrl' | 'privacyPolicyUrl'> {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL || `http://${metroHostname}:${DEV_SERVER_PORT}`,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || 'https://example.com/privacy',
  };
}
