import escapeHtml from 'escape-html';
import { listHazardNotices } from '../analysis/rules/hazards.js';
import type { Candidate, ObservationMark, ResultContent } from '../analysis/schemas.js';
import type { ImageEvaluation } from './imageEvaluation.js';
import { formatEvaluation, formatSummary } from './report.js';

const STYLE = `
body { font: 15px/1.45 system-ui, sans-serif; margin: 2rem auto; max-width: 75rem; padding: 0 1rem; overflow-wrap: anywhere; }
pre { white-space: pre-wrap; }
section { border-top: 1px solid #8888; display: flex; flex-wrap: wrap; gap: 0 2rem; padding-bottom: 1rem; }
section > div { flex: 1 1 22rem; }
h2 { flex-basis: 100%; font-size: 1.1rem; }
h3 { font-size: 0.8rem; letter-spacing: 0.06em; margin: 0.5rem 0 0; text-transform: uppercase; }
ol, ul { margin: 0.25rem 0; }
figure { display: inline-block; margin: 0; position: sticky; top: 1rem; }
img { display: block; max-width: 100%; }
figure b { background: #4da3ffcc; border: 2px solid #fff; border-radius: 50%; color: #000; line-height: 1.5rem; position: absolute; text-align: center; transform: translate(-50%, -50%); width: 1.5rem; }`;

function renderList(tagName: 'ol' | 'ul', itemsHtml: string[]): string {
  return `<${tagName}>${itemsHtml.map((html) => `<li>${html}</li>`).join('')}</${tagName}>`;
}

function renderMark({ point }: ObservationMark, index: number): string {
  return point ? `<b style="left:${point.x / 10}%;top:${point.y / 10}%">${index + 1}</b>` : '';
}

function renderCandidate({
  label,
  confidence,
  description,
  reasoning,
  observationNumbers,
}: Candidate): string {
  const details = `(${confidence}). ${description} ${reasoning} [${observationNumbers.join(', ')}]`;
  return `<b>${escapeHtml(label)}</b> ${escapeHtml(details)}`;
}

function renderSteps(result: ResultContent): string[] {
  const candidates = [result.primary, ...result.alternatives];
  return result.verificationTests.map(({ name, outcomes }, stepIndex) => {
    const outcomesHtml = outcomes.map(({ text, candidateNumbers }) => {
      const labels = candidateNumbers.map((number) => candidates[number - 1]?.label);
      return escapeHtml(`${text} → ${labels.join(', ') || 'none'}`);
    });
    const instructionHtml = escapeHtml(result.verificationSteps[stepIndex]);
    return `<b>${escapeHtml(name)}</b> ${instructionHtml}${renderList('ul', outcomesHtml)}`;
  });
}

function renderResult(result: ResultContent): string {
  return `<h3>Observations</h3>${renderList('ol', result.observations.map(escapeHtml))}
<h3>Candidates</h3>${renderList('ol', [result.primary, ...result.alternatives].map(renderCandidate))}
<h3>Limitations</h3>${renderList('ul', result.limitations.map(escapeHtml))}
<h3>Verification steps</h3>${renderList('ol', renderSteps(result))}`;
}

function renderEvaluation(evaluation: ImageEvaluation): string {
  const { image, previewJpeg, hazards, result } = evaluation;
  const marksHtml = result?.observationMarks.map(renderMark).join('') ?? '';
  const hazardsHtml = listHazardNotices(hazards)
    .map(({ title }) => `<p><mark>${escapeHtml(title)}</mark></p>`)
    .join('');
  return `<section><h2>${escapeHtml(formatEvaluation(evaluation))}</h2>
<div><figure><img alt="${escapeHtml(image.label)}" src="data:image/jpeg;base64,${previewJpeg.toString('base64')}">${marksHtml}</figure></div>
<div>${hazardsHtml}${result ? renderResult(result) : ''}</div></section>`;
}

/** Returns an HTML document that loads no other resource. */
export function renderReportPage(modelName: string, evaluations: ImageEvaluation[]): string {
  const titleHtml = escapeHtml(`Evaluation of ${modelName}`);
  return `<!doctype html>
<html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
<title>${titleHtml}</title><style>${STYLE}</style>
<h1>${titleHtml}</h1>
<pre>${escapeHtml(formatSummary(evaluations).join('\n'))}</pre>
${evaluations.map(renderEvaluation).join('\n')}
</html>
`;
}
