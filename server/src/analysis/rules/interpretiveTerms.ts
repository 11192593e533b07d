import { buildTermSource, buildWordPattern } from './termPatterns.js';
import {
  APPEARANCE_SUFFIXES,
  DESCRIPTIVE_PHRASES,
  HANDLING_PARTICIPLES,
  INTERPRETIVE_TERMS,
  IRREGULAR_PARTICIPLES,
  MATERIAL_TERMS,
  NATURAL_AGENTS,
  NOTATION_TERMS,
  POSITION_PARTICIPLES,
  SIMILE_TERMS,
  TERM_PREFIXES,
} from './vocabulary.js';

/** An inch mark after a digit, or an apostrophe within a word, opens no quotation. */
const TRANSCRIPTION_PATTERN = /(?<!\d)"[^"]*"|“[^”]*”|(?<!\w)['‘].*?['’](?!\w)/g;

const DENOTING_VERB = '(?:indicat|represent|point)(?:es?|s|ing)?';

const DESCRIPTIVE_PATTERN = buildWordPattern(
  // "slate-grey"
  `${buildTermSource(MATERIAL_TERMS, SIMILE_TERMS)}[ -]${buildTermSource(APPEARANCE_SUFFIXES)}`,
  `${buildTermSource(SIMILE_TERMS)}-like|like an? ${buildTermSource(SIMILE_TERMS)}`,
  buildTermSource(DESCRIPTIVE_PHRASES),
  // The verb of "a ledge formed by the thickest bed"
  `formed by(?= (?:[\\w-]+ ){0,3}${buildTermSource('bed, layer, unit, band, vein, joint, grain')}\\b)`,
  // The verb of "an arrow on the tray indicates", "blue represents" and "represent about a tenth"
  `(?<=(?<![\\w-])${buildTermSource(NOTATION_TERMS)},? (?:[^\\s.;]+ ){0,5})${DENOTING_VERB}`,
  `(?<=\\b${buildTermSource(APPEARANCE_SUFFIXES)} )represents?`,
  'represents?(?= (?:about|roughly|nearly|over|under|half|\\d))',
  // Sample preparation
  `${buildTermSource('core, specimen, sample, slab, piece, face')} (?:was|were|ha(?:s|ve) been) (?:cut|broken|split|moved)`,
);

const PARTICIPLE = `(?:\\w{2,}ed|${buildTermSource(IRREGULAR_PARTICIPLES)})`;
const PROCESS_PARTICIPLE = `(?:(?:\\w+ly|then|since|also|all) )?(?!${buildTermSource(HANDLING_PARTICIPLES)}\\b)${PARTICIPLE}`;
const CAUSAL_PARTICIPLE = `(?!${buildTermSource(POSITION_PARTICIPLES)}\\b)${PARTICIPLE}`;
const AGENT = buildTermSource(NATURAL_AGENTS);

const INTERPRETIVE_PATTERNS = [
  buildWordPattern(
    `(?:${buildTermSource(TERM_PREFIXES)})?${buildTermSource(...INTERPRETIVE_TERMS)}`,
  ),
  buildWordPattern(
    // "were tilted", "has been rounded"
    `(?:was|were|been)(?: once)? ${PROCESS_PARTICIPLE}`,
    '(?:was|were) once',
    // "has bent into", but not "has rounded corners"
    `(?:has|have|had) ${PROCESS_PARTICIPLE}(?= (?:into|through|from|along|across|over|out|off|away|up|down)\\b|\\.)`,
    // "smoothed the cobble"
    `${PROCESS_PARTICIPLE} (?:the|these|this|it|them|its|their)`,
    // "as the mud dried"
    `(?:as|after|before|when|while|until) (?:the \\w+|it|they) ${PROCESS_PARTICIPLE}`,
    // "smoothed by running water", "beach-worn"
    `(?:${CAUSAL_PARTICIPLE} (?:\\w+ )?(?:by|during)|due to|owing to|because of) (?:[\\w-]+ ){0,2}${AGENT}`,
    `${AGENT}-${CAUSAL_PARTICIPLE}`,
    // "points to rapid cooling", but not "points to the left"
    'points? to(?! (?:the )?(?:left|right|top|bottom|upper|lower|north|south|east|west|centre))',
    '(?:layers?|beds?|bands?|which|this|these) records?',
  ),
  // Before a lower-case "formation", a capital marks a name only in the middle of a sentence.
  /\b[A-Z]\w+ (?:Formation|Fm|Group|Gp|Supergroup|Member)s?\b|(?<=[a-z] )[A-Z]\w+ (?:formation|member)s?\b/g,
  /\b\d[\d.]*\s?(?:Ma|Ga|ka|[Mm]yr|[Mm]ya|m\.y)\b/g,
];

/** Removes quoted text, which the model read in a photo and does not itself assert. */
export function removeTranscriptions(observation: string): string {
  return observation.replace(TRANSCRIPTION_PATTERN, '…');
}

/** Returns the terms that interpret rather than describe. It checks wording, not truth. */
export function findInterpretiveTerms(observation: string): string[] {
  let text = removeTranscriptions(observation).replace(DESCRIPTIVE_PATTERN, '…');
  const terms = new Set<string>();
  for (const pattern of INTERPRETIVE_PATTERNS) {
    for (const term of text.match(pattern) ?? []) terms.add(term.toLowerCase());
    text = text.replace(pattern, '…');
  }
  return [...terms];
}
