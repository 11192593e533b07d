import type { FailureCode } from '../api/generated/types.gen';

export const FAILURE_TEXTS: Record<FailureCode, { title: string; advice: string }> = {
  timeout: { title: 'The analysis took too long', advice: 'Trying again usually works.' },
  unusable_evidence: {
    title: 'No geology could be made out',
    advice: 'For a new photo, fill the frame, use even light and hold the phone still.',
  },
  invalid_output: {
    title: 'The answer failed our checks',
    advice: 'We would rather show nothing than a faulty result.',
  },
  model_refused: {
    title: 'The AI model declined to answer',
    advice: 'People or personal details in a photo can cause this.',
  },
  model_unavailable: {
    title: 'The AI model is unavailable',
    advice: 'Try again in a few minutes.',
  },
  insufficient_credit: {
    title: 'Your credit was refunded during the analysis',
    advice: 'A retry costs 1 credit.',
  },
  consent_withdrawn: {
    title: 'AI analysis was turned off',
    advice:
      'It stopped when you withdrew your consent, or the AI provider changed. Nothing more was sent to the model.',
  },
  internal_error: { title: 'Something went wrong on our side', advice: 'Try again in a moment.' },
};
