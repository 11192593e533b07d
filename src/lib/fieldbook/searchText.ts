/** Characters that users type differently and that Unicode decomposition leaves unchanged. */
const REPLACEMENTS = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  ʻ: "'",
  '´': "'",
  '“': '"',
  '”': '"',
  '-': ' ',
  '‐': ' ',
  '‑': ' ',
  '–': ' ',
  '—': ' ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

const NON_ASCII_OR_HYPHEN = /[\u0080-\u{10ffff}-]/gu;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

const foldedCharacters = new Map(Object.entries(REPLACEMENTS));

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = character.normalize('NFKD').replace(COMBINING_MARKS, '');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Removes case, accents and typographic punctuation: "Grès d’Annot" becomes "gres d'annot". */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_OR_HYPHEN, foldCharacter);
}

export function parseSearchTerms(query: string): string[] {
  return query
    .split(/[\s,]+/)
    .map((word) => foldText(word).trim())
    .filter((term) => term !== '');
}
