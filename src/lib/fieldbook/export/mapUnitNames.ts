import { listNamedAges } from '../../geology/ageNames';
import { formatInlineName } from '../../investigations/candidateNames';

const RANK =
  '(?:supergroup|subgroup|group|formation|member|complex|suite|series|facies|fm|gp|mbr)s?';
const RANK_PATTERN = new RegExp(`^${RANK}$`, 'i');
const QUALIFIER_PATTERN =
  /^(?:lower|middle|upper|early|late|basal|younger|older|undivided|unnamed|units?|and|of|with|[a-z])$/i;
/** Words of unit names that `formatInlineName` does not know as common nouns. */
const MATERIAL_PATTERN =
  /^(?:(?:al|col)luvi(?:um|al)|bed(?:rock)?|deposit|drift|ice|(?:in|ex)trusi(?:ve|on)|landslide|(?:meta)?(?:sediment(?:ary)?|volcanic)|moraine|peat|pluton(?:ic)?|silt|s(?:urf|uperf)icial|talus|terrace|water)s?$/i;

const WORD_PATTERN = /[\p{L}\p{M}'’.]+/gu;
const PHRASE_PATTERN = /[\p{L}\p{M}'’. ]+/gu;

function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

function isMaterial(word: string): boolean {
  const label = word.charAt(0) + word.slice(1).toLowerCase();
  return MATERIAL_PATTERN.test(word) || formatInlineName(label) !== label;
}

function isOutsidePlaceName(word: string): boolean {
  return (
    startsInLowerCase(word) ||
    RANK_PATTERN.test(word) ||
    QUALIFIER_PATTERN.test(word) ||
    listNamedAges(word).length > 0
  );
}

/** Returns "Fox Hills" and "Laramie" for "Fox Hills Sandstone and Laramie Formation, undivided". */
function listPlaceNames(unitName: string): string[] {
  const text = unitName.replace(WORD_PATTERN, (word) => (isOutsidePlaceName(word) ? ',' : word));
  return (text.match(PHRASE_PATTERN) ?? [])
    .map((phrase) => phrase.split(' ').filter(Boolean))
    .map((words) => words.slice(0, words.findLastIndex((word) => !isMaterial(word)) + 1).join(' '))
    .filter(Boolean);
}

/** "Chalk Group" identifies a unit without a place name. "Quaternary alluvium" identifies none. */
function listIdentifyingNames(unitName: string): string[] {
  const placeNames = listPlaceNames(unitName);
  const hasRank = unitName
    .split(' ')
    .some((word) => RANK_PATTERN.test(word) && !startsInLowerCase(word));
  return placeNames.length > 0 || hasRank ? [unitName, ...placeNames] : [];
}

/** Returns a function that replaces each of `unitNames`, and its place names, with "[map unit]". */
export function createUnitRedactor(unitNames: string[]): (text: string) => string {
  const names = unitNames
    .flatMap(listIdentifyingNames)
    .sort((first, second) => second.length - first.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  if (names.length === 0) return (text) => text;
  const pattern = new RegExp(`(?<!\\p{LC})(?:${names.join('|')})(?: ${RANK})?(?!\\p{LC})`, 'giu');
  return (text) => text.replace(pattern, (name) => (startsInLowerCase(name) ? name : '[map unit]'));
}
