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

function listStems(label: string): string[] {
  const text = listLabelPhrases(label)
    .join(' ')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  const words = text.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
  return words.map((word, index) => {
    // A granitic gneiss is not a granite.
    const isQualifier = word.endsWith('ic') && MATERIAL_PATTERN.test(words[index + 1] ?? '');
    return isQualifier ? word : getStem(word);
  });
}

/** True when `actualLabel` has every word stem of one of the synonyms in `expectedLabel`. */
export function matchesLabel(actualLabel: string, expectedLabel: string): boolean {
  const actualStems = listStems(actualLabel);
  return expectedLabel
    .split(SYNONYM_SEPARATOR_PATTERN)
    .map(listStems)
    .some((stems) => stems.length > 0 && stems.every((stem) => actualStems.includes(stem)));
}
