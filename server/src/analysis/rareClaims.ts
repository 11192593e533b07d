import type { InterpretationOutput, VerificationStep } from './outputSchemas.js';

const RARE_LABEL_PATTERN =
  /^gold$|\b(meteorite|a?chondrite|pallasite|native gold|gold nugget|diamond(?![- ](drill|shaped))|dinosaur|art[ei]fact)s?\b/i;

/** Matches an amount of money, but not a coin that is named as a scale reference. */
const VALUATION_PATTERN = /[$€£]\s?\d[\d,.]*(?![\d,.]| coin)|\d\s?(dollars|euros|USD|EUR|GBP)\b/i;

const REFERRAL_STEP: VerificationStep = {
  fieldTest: 'consult_specialist',
  instruction:
    'Send your photos to a museum or geological survey before you clean, cut or sell the find.',
};

/** The label is checked too, so that the rule does not rest on the model's own flag. */
export function hasRareClaim({ isRareClaim, primary }: InterpretationOutput): boolean {
  return isRareClaim || RARE_LABEL_PATTERN.test(primary.label);
}

export function containsValuation(text: string): boolean {
  return VALUATION_PATTERN.test(text);
}

/** The fixed referral replaces any that the model wrote. */
export function addReferralStep(steps: VerificationStep[]): VerificationStep[] {
  return [...steps.filter(({ fieldTest }) => fieldTest !== 'consult_specialist'), REFERRAL_STEP];
}
