import { stemmer } from 'stemmer';
import { buildTermSource, listLabelPhrases } from '../analysis/rules/termPatterns.js';
import { MATERIAL_TERMS } from '../analysis/rules/vocabulary.js';

const SYNONYM_SEPARATOR_PATTERN = /\||\sor\s/i;
const MATERIAL_PATTERN = new RegExp(`^${buildTermSource(MATERIAL_TERMS)}$`);

/** Each maps a British spelling and its American one to the same letters. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/ae/g, 'e'], // haematite, palaeosol
  [/sulph/, 'sulf'],
  [/grey/, 'gray'],
  [/y(?=[kt]e)/, 'i'], // dyke, baryte
  [/ou(?=r|ld)/, 'o'], // colour, mould
  [/is(?=e|ing|ation)/, 'iz'],
  [/(?<=[bt])re(?=s?$)/, 'er'], // fibre
  [/mollusc/, 'mollusk'],
  [/artefact/, 'artifact'],
];

function getStem(word: string): string {
  return stemmer(
    SPELLING_RULES.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      word,
    ),
  );
}

function listWords(label: string): string[] {
  const text = listLabelPhrases(label)
    .join(' ')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  return text.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

function listStems(words: string[]): string[] {
  return words.map((word, index) => {
    // A granitic gneiss is not a granite.
    const isQualifier = word.endsWith('ic') && MATERIAL_PATTERN.test(words[index + 1] ?? '');
    return isQualifier ? word : getStem(word);
  });
}

/** Returns the stems of `label` as written, and with each pair of words joined: "mudcracks". */
function listStemVariants(label: string): string[][] {
  const words = listWords(label);
  const joinedVariants = words
    .slice(1)
    .map((word, index) => words.toSpliced(index, 2, `${words[index]}${word}`));
  return [words, ...joinedVariants].map(listStems);
}

/** True when `actualLabel` has every word stem of one of the synonyms in `expectedLabel`. */
export function matchesLabel(actualLabel: string, expectedLabel: string): boolean {
  const actualStems = listStemVariants(actualLabel).flat();
  return expectedLabel
    .split(SYNONYM_SEPARATOR_PATTERN)
    .flatMap(listStemVariants)
    .some((stems) => stems.length > 0 && stems.every((stem) => actualStems.includes(stem)));
}
