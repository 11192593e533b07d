import escapeHtml from 'escape-html';

/** HTML that is inserted as it is. */
export interface Markup {
  html: string;
}

/** A string is text. `null`, `undefined` and `false` render nothing. */
export type Content = Markup | string | number | null | undefined | false | Content[];

/** Hermes and Android store an ASCII string in half the memory, and a document is many megabytes. */
function encodeAsAscii(text: string): string {
  return text.replace(/[\u0080-\u{10ffff}]/gu, (character) => `&#${character.codePointAt(0)};`);
}

function renderContent(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.html : encodeAsAscii(escapeHtml(String(content)));
}

/** A template tag that escapes every value that is not already `Markup`. */
export function buildMarkup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map((text, index) => encodeAsAscii(text) + renderContent(values[index]));
  return { html: parts.join('') };
}
