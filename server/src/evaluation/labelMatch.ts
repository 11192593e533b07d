/** Returns lower-case words without accents or a plural "s". */
function splitWords(label: string): string[] {
  const text = label
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  const words = text.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
  return words.map((word) => word.replace(/s$/, ''));
}

/** True when `actualLabel` has every word of `expectedLabel`, in any order, plural or singular. */
export function matchesLabel(actualLabel: string, expectedLabel: string): boolean {
  const actualWords = splitWords(actualLabel);
  const expectedWords = splitWords(expectedLabel);
  return expectedWords.length > 0 && expectedWords.every((word) => actualWords.includes(word));
}
