import type { PageLayout } from '@/src/services/sharing';

export const A4_PAGE: PageLayout = { width: 595, height: 842, margin: 36 };

/** TrueType files in Base64. */
export interface PdfFonts {
  regular: string;
  semibold: string;
  mono: string;
}

function buildFontFace(family: string, weight: number, base64: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/**
 * Widths are percentages, because iOS and Android print a CSS pixel at different sizes. Columns are
 * floats, so that a long note continues beneath its photo. The stage colours are darkened for paper.
 */
export function buildStyleSheet(fonts: PdfFonts): string {
  return `
${buildFontFace('Geist', 400, fonts.regular)}
${buildFontFace('Geist', 600, fonts.semibold)}
${buildFontFace('GeistMono', 400, fonts.mono)}
@page { size: ${A4_PAGE.width}pt ${A4_PAGE.height}pt; margin: ${A4_PAGE.margin}pt; }
@page { @bottom-right { content: counter(page); font: 7.5pt Geist, sans-serif; color: #55555A; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
body { font: 9pt/1.3 Geist, sans-serif; color: #1A1A1E; overflow-wrap: break-word; }
h1, h2, b, .name { font-weight: 600; }
h1, p, td { white-space: pre-wrap; unicode-bidi: plaintext; }
h1 { font-size: 22pt; line-height: 1.15; letter-spacing: -0.02em; margin-bottom: 4pt; }
h2 { overflow: hidden; min-width: 28%; margin-bottom: 5pt; padding-bottom: 2pt; border-bottom: 0.5pt solid #D4D4D8; font-size: 7.5pt; letter-spacing: 0.08em; text-transform: uppercase; color: #55555A; break-after: avoid; }
p + p { margin-top: 3pt; }
a { color: inherit; text-decoration: none; }
header { margin-bottom: 12pt; }
section { margin-bottom: 9pt; }
section:has(table) { clear: both; }
footer { clear: both; padding-top: 5pt; border-top: 0.5pt solid #D4D4D8; break-inside: avoid; break-before: avoid; }
article { break-inside: avoid; }
article::after { content: ''; display: block; clear: both; }
article + article { margin-top: 24pt; }
.page + article, article + .page { break-before: page; margin-top: 0; }
.page { break-inside: auto; }
.other-photos { orphans: 1; widows: 1; }
.lead:not(:has(.narrow)) + .other-photos { clear: both; }
.logo { float: right; width: 30pt; margin-left: 12pt; }
.muted, footer, figcaption, th { color: #55555A; }
.small, footer, figcaption { font-size: 7.5pt; }
.mono { font-family: GeistMono, monospace; font-size: 8.5pt; white-space: nowrap; }
.name { font-size: 14pt; line-height: 1.25; }
.user h2 { color: #1A1A1E; }
.observation h2 { color: #1662B8; }
.interpretation h2 { color: #806410; }
.verification h2 { color: #1B7A2E; }
.numbered { overflow: hidden; padding-left: 16pt; }
.numbered b { float: left; margin-left: -16pt; }
.notice { margin-bottom: 10pt; padding: 7pt 10pt; border: 1pt solid #55555A; border-radius: 4pt; break-inside: avoid; }
.hazard { border-color: #B58F00; background: #FFF6CC; }
figure { display: inline-block; vertical-align: top; margin-bottom: 11pt; break-inside: avoid; }
figure:nth-child(odd) { margin-right: 2.5%; }
.lead figure { float: left; }
.lead section:not(.user) { overflow: hidden; min-width: 28%; }
figure svg { display: block; width: 100%; }
figcaption { padding-top: 3pt; }
.missing { width: 48%; padding: 28pt 12pt; border: 0.5pt dashed #A1A1A6; text-align: center; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 2pt 10pt 2pt 0; text-align: left; vertical-align: baseline; font-weight: 400; }
.contents td { padding-block: 4pt; border-top: 0.5pt solid #E4E4E7; }
`;
}
