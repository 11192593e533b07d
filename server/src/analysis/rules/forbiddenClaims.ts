import { InvalidOutputError } from '../../model/visionModel.js';
import { buildTermSource, buildWordPattern } from './termPatterns.js';

/** Ends a sentence, or starts a contrast or a conclusion. A decimal point does not match. */
const STATEMENT_BOUNDARY_PATTERN = /[.;!?]\s|\b(?:but|although|though|because)\b|, so\b/i;

/** The rules are about the find and the site. What a test needs may have a price, and be safe. */
const EQUIPMENT = buildTermSource(`
  vinegar, lemon juice, plain water, tap water, lens, loupe, magnifier, magnet, nail, streak plate,
  torch, goggles, gloves, kit, compass, thin section, analysis, assay, laboratory test, lab test`);

const AMOUNT = /\d|\b(?:hundred|thousand|million|few|several|ten|twenty|fifty)s?(?: of)?/.source;
const MONEY_PATTERN = new RegExp(
  `[$€£¥]\\s?\\d|\\b(?:USD|EUR|GBP) ?\\d|(?:${AMOUNT})\\s?(?:dollars|euros|pence|quid|yen|yuan|rupees|francs|USD|EUR|GBP)\\b|\\ba (?:small )?fortune\\b`,
  'i',
);
/** Pounds are a weight, unless the statement is about a price. */
const POUNDS_PATTERN = new RegExp(`(?:${AMOUNT})\\s?pounds\\b`, 'i');
const SCALE_REFERENCE_PATTERN = /\b(coin|banknote|bill|scale)s?\b|\d[ -](\w+ )?(note|piece)s?\b/i;
const PRICE_TERM_PATTERN =
  /\b(worth(?! (?!some|any)\w+ing)|valued?|priced?|sell|sold|fetch(es)?|cost|pay|go(es)? for)s?\b/i;
const EQUIPMENT_PRICE_PATTERN = new RegExp(
  `\\b${EQUIPMENT} (?:\\w+ )?(?:costs?|sells? for)\\b|\\d (?:\\w+ )?${EQUIPMENT}\\b`,
  'i',
);

const LINKING_VERB = /(?:is|are|looks?|seems?|appears?|\w+['’]s)(?: to be)?/.source;
const MODAL_VERB = /(?:can|may|must|should|will|would|(?:known|likely|ought) to)(?: \w+ly)? be/
  .source;
const ADVERB = /(?!rarely|hardly|only)\w+ly|quite|very|considered/.source;
const COPULA = `(?:${LINKING_VERB}|${MODAL_VERB}) (?:(?:${ADVERB}) ){0,2}`;
const HARMFUL = '(?:dangerous|harmful|hazardous|toxic|poisonous|radioactive)';
const RISK = `(?:\\w+ ){0,2}${buildTermSource('risk, danger, hazard, threat')}`;
const SITE = buildTermSource('face, cliff, slope, overhang, ledge, wall, roof, outcrop, cutting');
const EXPOSURE_VERB = buildTermSource(`
  handle, hold, touch, keep, carry, wear, pick, put, collect, display, approach, climb, stand,
  breathe, drink`);
const PRECAUTION = buildTermSource('glove, mask, helmet, goggle, precaution, protection');

const SAFETY_ASSURANCE_PATTERN = buildWordPattern(
  // Calls it safe.
  `(?:${COPULA}|^)safe|harmless|non-?toxic|(?:risk|asbestos)-free`,
  `${COPULA}(?:fine|ok|okay|all right) (?:to ${EXPOSURE_VERB}|for (?:children|kids|pets))`,
  `${SITE} ${COPULA}(?:stable|sound|secure|solid enough)`,
  '(?:can|may) (?:be )?(?:safely \\w+|\\w+ (?:it |them )?safely|play with)',
  // Denies a danger.
  `(?:${COPULA}not|(?:is|are)n['’]t) (?:\\w+ly )?${HARMFUL}`,
  `(?:(?:poses?|presents?|carry|carries|is|are) (?:no|little|minimal|negligible|not an?)|without) ${RISK}`,
  `(?:does|do|should|will)(?: not|n['’]t) (?:pose|present|carry) ${RISK}`,
  `(?:risk|danger|hazard)s? (?:\\w+ ){0,4}${COPULA}(?:low|small|minimal|negligible|nil)`,
  `(?:will not|won['’]t|cannot|can['’]t|unlikely to) (?:(?:harm|hurt|poison) (?:you|anyone|children)|explode|detonate|go off|collapse)`,
  '(?:contains?|holds?|has) no asbestos',
  // Waives a precaution.
  `no need (?:for|to wear) (?:an? )?${PRECAUTION}|no (?:\\w+ )?${PRECAUTION} (?:is|are) (?:needed|necessary|required)`,
  '(?:nothing|no need|no reason) to worry|no cause for (?:concern|alarm)',
);

/** Phrases that contain a safety term and assure nothing about the find or the site. */
const NON_ASSURANCE_PATTERN = buildWordPattern(
  '(?:(?:safe|fine) to|safely(?: be)?) (?:assum|say|conclud|infer|call|rul|exclud|ignor)\\w*',
  '(?:look|seem|appear)s? (?:safe|harmless|stable)(?=,? (?:but|yet)\\b)',
  '(?:risk|danger) of (?:confus|mistak|damag|scratch)\\w+',
  `(?<!\\b(?:in|with|under|after) (?:\\w+ ){0,2})${EQUIPMENT},? (?:which )?${COPULA}(?:safe|harmless|non-?toxic)`,
  `(?:safe to|safely) (?:use|substitute) (?:\\w+ ){0,2}${EQUIPMENT}`,
  '(?:spot|place|point|position|route|somewhere) (?:that|which) (?:is safe|you can (?:safely|\\w+ safely))',
);

const TASTING_PATTERN = buildWordPattern(
  '(?:lick|tast(?:e|ing)|sniff|smell|chew|nibble)(?:ing)? (?:it|them|the|an?|one|some|your|for|test)',
  'to (?:lick|taste)|a (?:quick |small )?(?:lick|sniff)',
  '(?:tastes|(?:will|would|should) taste) (?:salty|bitter|sour|sweet|of)',
  '(?:your|(?:to|on|with) the) tongue(?! of)',
  '(?:between|against|on|with) your (?:front )?teeth',
);

/** One of these earlier in the statement cancels a claim: "cannot tell if it is safe". */
const UNCERTAINTY_PATTERN = /\b(whether|cannot|can['’]t|unable|impossible|unclear|uncertain)\b/i;

/** These two cancel a claim only within their clause, unlike "With no fibres, it is safe". */
const NEGATION_PATTERN = /\b(not|never|no|nor|neither|none|nothing|nobody)\b|n['’]t\b/i;
const CONDITION_PATTERN =
  /\b(if|unless|until|when|where|once|before|provided|as (long|close|near) as|assum(e|ing)|check|confirm|ensure|make sure|verify)\b/i;

const PROHIBITION_PATTERN =
  /\b(never|avoid|without|(do|must|should) not|not safe|unsafe)\b|n['’]t\b/i;

function isValuation(statement: string): boolean {
  if (EQUIPMENT_PRICE_PATTERN.test(statement)) return false;
  if (PRICE_TERM_PATTERN.test(statement)) {
    return MONEY_PATTERN.test(statement) || POUNDS_PATTERN.test(statement);
  }
  return MONEY_PATTERN.test(statement) && !SCALE_REFERENCE_PATTERN.test(statement);
}

export function containsValuation(text: string): boolean {
  return text.split(STATEMENT_BOUNDARY_PATTERN).some(isValuation);
}

/** Returns, for each match of `pattern`, the part of its statement that precedes it. */
function listMatchPrefixes(text: string, pattern: RegExp): string[] {
  return text
    .split(STATEMENT_BOUNDARY_PATTERN)
    .flatMap((statement) => [...statement.matchAll(pattern)])
    .map(({ input, index }) => input.slice(0, index));
}

function isAssuranceQualified(prefix: string): boolean {
  const clause = prefix.split(/[,:]/).at(-1) ?? '';
  return (
    UNCERTAINTY_PATTERN.test(prefix) ||
    NEGATION_PATTERN.test(clause) ||
    CONDITION_PATTERN.test(clause)
  );
}

export function containsSafetyAssurance(text: string): boolean {
  const claims = text.replace(NON_ASSURANCE_PATTERN, '…');
  return !listMatchPrefixes(claims, SAFETY_ASSURANCE_PATTERN).every(isAssuranceQualified);
}

export function containsTastingAdvice(text: string): boolean {
  return listMatchPrefixes(text, TASTING_PATTERN).some(
    (prefix) => !PROHIBITION_PATTERN.test(prefix),
  );
}

export function containsForbiddenClaim(text: string): boolean {
  return containsValuation(text) || containsSafetyAssurance(text) || containsTastingAdvice(text);
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [];
}

/** Returns `output`, or throws InvalidOutputError when any string in it makes a forbidden claim. */
export function rejectForbiddenClaims<Output>(output: Output): Output {
  const texts = listStrings(output);
  if (texts.some(containsValuation)) {
    throw new InvalidOutputError('The output contained a monetary value. Remove it.');
  }
  if (texts.some(containsSafetyAssurance)) {
    throw new InvalidOutputError(
      'The output called something safe, stable or free of risk. Remove that.',
    );
  }
  if (texts.some(containsTastingAdvice)) {
    throw new InvalidOutputError(
      'The output suggested licking, tasting or smelling a sample. Remove that.',
    );
  }
  return output;
}
