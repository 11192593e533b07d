import { z } from 'zod';

const httpsUrlSchema = z.string('must be set to an https:// address').startsWith('https://');

const releaseConfigSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: httpsUrlSchema,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: z.string().optional(),
});

export function readReleaseConfig(): z.infer<typeof releaseConfigSchema> {
  // Expo inlines a variable only where it is written out as process.env.NAME.
  const parsed = releaseConfigSchema.safeParse({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}
