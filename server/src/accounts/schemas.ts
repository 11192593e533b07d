import { z } from 'zod';
import { textSchema, timestampSchema, uuidSchema } from '../commonSchemas.js';

export const MAX_DISPLAY_NAME_LENGTH = 80;

const identityProviderSchema = z.enum(['apple', 'google']).meta({ id: 'IdentityProvider' });
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

const displayNameSchema = textSchema
  .min(1)
  .max(MAX_DISPLAY_NAME_LENGTH)
  .meta({ id: 'DisplayName' });

export const profileSchema = z
  .object({
    id: uuidSchema,
    authSubject: z.string(),
    provider: identityProviderSchema,
    email: z.string().nullable(),
    displayName: z.string(),
    createdAt: timestampSchema,
    creditBalance: z.int().min(0),
    streak: z.int().min(0),
    lastChallengeDate: z.iso.date().nullable(),
    quickScanLimit: z.int().min(0),
    quickScansRemaining: z.int().min(0),
    quickScansResetAt: timestampSchema,
    hasAiConsent: z
      .boolean()
      .meta({ description: 'True after an agreement to modelProviderName.' }),
    consentVersion: z.int().min(0).meta({ description: 'Incremented by each withdrawal.' }),
    modelProviderName: z.string(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const signInRequestSchema = z
  .object({
    provider: identityProviderSchema,
    identityToken: textSchema.min(1),
    displayName: textSchema.optional(),
    authorizationCode: textSchema.min(1).optional(),
  })
  .meta({ id: 'SignInRequest' });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInResponseSchema = z
  .object({ sessionToken: z.string(), profile: profileSchema })
  .meta({ id: 'SignInResponse' });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema.optional(),
    expectedDisplayName: textSchema.optional().meta({ description: 'The name being replaced.' }),
    hasAiConsent: z.boolean().optional().meta({
      description: 'True needs the modelProviderName and consentVersion that the user saw.',
    }),
    modelProviderName: z.string().optional(),
    consentVersion: z.int().optional(),
  })
  .meta({ id: 'ProfileUpdate' });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const accountDeletionSchema = z
  .object({
    requiresManualRevocation: z.boolean().meta({
      description: 'True for an Apple account whose token the server never obtained.',
    }),
  })
  .meta({ id: 'AccountDeletion' });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
