import type { VerificationStep } from '../outputSchemas.js';
import type { Candidate } from '../schemas.js';
import { buildTermSource, buildWordPattern, listLabelPhrases } from './termPatterns.js';

const RARE_NAMES = buildTermSource(`
  meteorite, achondrite, pallasite, mesosiderite, octahedrite, meteoritic iron, gold, electrum,
  platinum, diamond, dinosaur, theropod, sauropod, ornithopod, hadrosaur, ceratopsian, tyrannosaur,
  tyrannosaurus, triceratops, iguanodon, spinosaurus, artefact, artifact, axe, handaxe,
  axe head, arrowhead, spearhead, spear point, projectile point, stone tool, flint tool,
  flint scraper, worked flint`);

const FORM_NAMES = buildTermSource(`
  fragment, piece, slice, specimen, nugget, flake, grain, vein, ore, crystal, bone, tooth, teeth,
  claw, vertebra, egg, eggshell, footprint, track, trackway, coprolite, fossil, remains`);

/** The rare name must end its phrase: "Gold sheen obsidian" names an obsidian. */
const RARE_PHRASE_PATTERN = buildWordPattern(
  // In the plural, Chondrites is a common trace fossil.
  `(?:${RARE_NAMES}|chondrite)(?: ${FORM_NAMES})*$`,
  '(?:gold|diamond)-bearing',
);

/** Ordinary things whose name ends with a rare one. */
const MISNOMER_PATTERN =
  /(fool|cat)['’]?s gold|(herkimer|bristol|cornish|pecos|cape may) diamond|(drilling|coring|imaging|image) art[ei]fact/i;

const REFERRAL_STEP: VerificationStep = {
  fieldTest: 'consult_specialist',
  instruction:
    'Send your photos to a museum or geological survey before you clean, cut or sell the find.',
  outcomes: [],
};

function isRareLabel(label: string): boolean {
  return listLabelPhrases(label).some(
    (phrase) => phrase.match(RARE_PHRASE_PATTERN) && !MISNOMER_PATTERN.test(phrase),
  );
}

/** Caps a rare claim at low. The label is a backstop for a flag that the model omitted. */
export function capRareClaim(candidate: Candidate): Candidate {
  const isRareClaim = candidate.isRareClaim || isRareLabel(candidate.label);
  return isRareClaim ? { ...candidate, isRareClaim, confidence: 'low' } : candidate;
}

/** The fixed referral replaces any that the model wrote. */
export function addReferralStep(steps: VerificationStep[]): VerificationStep[] {
  return [...steps.filter(({ fieldTest }) => fieldTest !== 'consult_specialist'), REFERRAL_STEP];
}
