/** Each key stands for the characters of its value, which Unicode normalization keeps apart. */
const VARIANTS = {
  "'": '‘’‚‹›ʼʻ׳',
  '"': '“”„«»「」『』״',
  '-': '‐‒–—−־',
  ',': '،、',
  '.': '٫',
  '/': '⁄',
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  th: 'þ',
  o: 'ø',
  l: 'ł',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  σ: 'ς',
  ا: 'ٱ',
  ي: 'ىی',
  ك: 'ک',
  ه: 'ةہە',
  כ: 'ך',
  מ: 'ם',
  נ: 'ן',
  פ: 'ף',
  צ: 'ץ',
  // The Devanagari anusvara is commonly written for the candrabindu.
  '\u0902': '\u0901',
};

/**
 * Marks that writers may omit: accents, Hebrew points, Arabic and Syriac vowels, the tatweel, the
 * Indic nukta and invisible formatting. Indic and Thai vowels and kana voicing marks spell
 * different words, so they stay.
 */
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0640\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc\p{Default_Ignorable_Code_Point}]|(?=\p{Mn})[\u0591-\u074a\u08ca-\u08ff]/gu;

/** Cyrillic letters in their own right, although Unicode decomposes them like accented ones. */
const DISTINCT_LETTERS = 'йїўѓќ';

const KATAKANA = /[ァ-ヶ]/;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const DIGIT = /\p{Nd}/u;
const NON_ASCII = /[\u0080-\u{10ffff}]/gu;

/** A phrase in quotes, whose closing quote may not be typed yet, or else one word. */
const QUERY_TOKEN = /(["'])(.*?)(\1(?![\p{LC}\d])|$)|[^\s,]+/gu;

/** Scripts without case join their words or prefixes, so any position in them is a boundary. */
const WORD_CHARACTERS = /^[\p{LC}\d]{2}$/u;

/** A word, with its hash if it is a tag, or a number without its leading zeros. */
const WORD = /#?[\p{L}\p{M}]+|(?:[1-9]\d*|0(?!\d))(?:\.\d+)?/gu;
const PUNCTUATION = /^\p{P}+$/u;

const foldedCharacters = new Map<string, string>();

export interface SearchTerm {
  text: string;
  /** The normalized words of `text`. Empty when it has none, as for an emoji. */
  words: string;
  /** True for a quoted phrase, which matches whole words only. */
  isExact: boolean;
}

/** Unicode encodes each script's digits as ten consecutive code points, starting at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingCount = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - precedingCount - 1))) precedingCount += 1;
  return precedingCount % 10;
}

function foldCharacter(character: string): string {
  if (DISTINCT_LETTERS.includes(character)) return character;
  if (DIGIT.test(character)) return String(getDigitValue(character));
  if (KATAKANA.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
  }
  const base = character.normalize('NFD').replace(OPTIONAL_MARKS, '').normalize('NFC');
  return Object.entries(VARIANTS).find(([, variants]) => [...variants].includes(base))?.[0] ?? base;
}

function foldCharacters(text: string): string {
  // NFKC would split an acute accent typed as an apostrophe into a space and a combining mark.
  const normalizedText = text.replaceAll('´', "'").normalize('NFKC').toLowerCase();
  return normalizedText.replace(NON_ASCII, (character) => {
    const folded = foldedCharacters.get(character) ?? foldCharacter(character);
    foldedCharacters.set(character, folded);
    return folded;
  });
}

function collapseSeparators(text: string): string {
  return text.replace(/[\s-]+/g, ' ').trim();
}

/** Removes case, optional marks and variant spellings: "Grès d’Annot" becomes "gres d'annot". */
export function foldText(text: string): string {
  return collapseSeparators(foldCharacters(text));
}

/** Returns each word and number followed by one space: "smith's #03," becomes "smiths 3 ". */
export function normalizeWords(foldedText: string): string {
  const words = foldedText.replaceAll("'", '').match(WORD) ?? [];
  return words.map((word) => `${word} `).join('');
}

/** Punctuation by itself is a term only when `query` has nothing else. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const terms = [...foldCharacters(query).matchAll(QUERY_TOKEN)]
    .map(([token, , phrase, closingQuote]) => {
      const text = collapseSeparators(phrase ?? token);
      return { text, words: normalizeWords(text).trimEnd(), isExact: Boolean(closingQuote) };
    })
    .filter(({ text }) => text !== '');
  const wordTerms = terms.filter(({ text }) => !PUNCTUATION.test(text));
  return wordTerms.length > 0 ? wordTerms : terms;
}

function isInsideWord(text: string, index: number): boolean {
  return WORD_CHARACTERS.test(text.charAt(index - 1) + text.charAt(index));
}

export function includesText(foldedText: string, text: string, isExact: boolean): boolean {
  let index = foldedText.indexOf(text);
  while (
    isExact &&
    index !== -1 &&
    (isInsideWord(foldedText, index) || isInsideWord(foldedText, index + text.length))
  ) {
    index = foldedText.indexOf(text, index + 1);
  }
  return index !== -1;
}
