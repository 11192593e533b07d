import type { InterpretationOutput, VerificationStep } from '../outputSchemas.js';
import type { Candidate } from '../schemas.js';

const RARE_NAME_PATTERN =
  /\b(meteorite|a?chondrite|pallasite|gold|diamond|dinosaur|art[ei]fact)s?\b/i;

/** Ordinary things whose name contains a rare one. */
const ORDINARY_NAME_PATTERN =
  /fool['’]?s gold|gold[- ]colou?red|diamond[- ](drill|shaped)|(drilling|coring) art[ei]fact|chondrites (burrow|trace)/gi;

const REFERRAL_STEP: VerificationStep = {
  fieldTest: 'consult_specialist',
  instruction:
    'Send your photos to a museum or geological survey before you clean, cut or sell the find.',
};

function hasRareLabel({ label }: Pick<Candidate, 'label'>): boolean {
  return RARE_NAME_PATTERN.test(label.replace(ORDINARY_NAME_PATTERN, ''));
}

/** The label is checked too, so that the rule does not rest on the model's own flag. */
export function hasRareClaim({ isRareClaim, primary }: InterpretationOutput): boolean {
  return isRareClaim || hasRareLabel(primary);
}

/** A rare alternative is capped by itself, and leaves an ordinary primary as it is. */
export function capRareAlternative(alternative: Candidate): Candidate {
  return hasRareLabel(alternative) ? { ...alternative, confidence: 'low' } : alternative;
}

/** The fixed referral replaces any that the model wrote. */
export function addReferralStep(steps: VerificationStep[]): VerificationStep[] {
  return [...steps.filter(({ fieldTest }) => fieldTest !== 'consult_specialist'), REFERRAL_STEP];
}
