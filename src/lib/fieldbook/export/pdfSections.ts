import type { AnalysisResult, Candidate } from '../../api/generated/types.gen';
import { formatCaptureTime } from '../../investigations/captureTime';
import { CONFIDENCE_LABELS, MAP_CONTEXT_BANNER } from '../../investigations/labels';
import {
  formatFinding,
  formatLabelsByEffect,
  listSteps,
  rankCandidates,
  type VerificationStep,
} from '../../investigations/ranking';
import { summarizeResult } from '../../investigations/summary';
import { listFindingTexts, listNoteTexts, type ExportRecord } from './exportRecord';
import { buildMarkup, type Content } from './markup';

type SectionStyle = 'plain' | 'user' | 'observation' | 'interpretation' | 'verification';

/** Renders nothing when `content` is empty. */
function renderSection(style: SectionStyle, heading: string, content: Content): Content {
  const body = buildMarkup`${content}`;
  return body.html && buildMarkup`<section class="${style}"><h2>${heading}</h2>${body}</section>`;
}

function renderParagraphs(texts: Content[], className = ''): Content {
  return texts.map((text) => text && buildMarkup`<p class="${className}">${text}</p>`);
}

function renderReading(result: AnalysisResult, record: ExportRecord): Content {
  const { state, heading, name, confidence, detail, referral } = summarizeResult(result, record);
  const confidenceText =
    confidence && `${CONFIDENCE_LABELS[confidence]} confidence, by the AI model.`;
  const isUntested = state === 'best_fit';
  return renderSection(isUntested ? 'interpretation' : 'verification', heading, [
    renderParagraphs([name], record.determination === null ? 'name' : ''),
    renderParagraphs([confidenceText, !isUntested && detail, referral], 'muted'),
  ]);
}

function renderMapContext({ mapUnits }: ExportRecord): Content {
  if (mapUnits.length === 0) return null;
  const names = mapUnits.map(
    ({ name, ageName }) => buildMarkup`<b>${name}</b>${ageName && `, ${ageName}`}`,
  );
  const citations = new Set(mapUnits.map(({ sourceCitation }) => sourceCitation));
  return renderSection('plain', 'Map context', [
    renderParagraphs(names),
    renderParagraphs([MAP_CONTEXT_BANNER], 'muted'),
    renderParagraphs([...citations], 'muted small'),
  ]);
}

/** Returns the sections that stand beside the first photo. */
export function renderOverview(record: ExportRecord): Content {
  const { determination, result, tags, isNoteChangedAfterAnalysis } = record;
  return [
    renderSection('user', 'Your determination', renderParagraphs([determination], 'name')),
    result
      ? renderReading(result, record)
      : renderSection('verification', 'Your findings', renderParagraphs(listFindingTexts(record))),
    renderSection('user', 'Your notes', [
      renderParagraphs(listNoteTexts(record)),
      isNoteChangedAfterAnalysis &&
        renderParagraphs(['The note was changed after the analysis.'], 'muted small'),
    ]),
    renderSection('user', 'Your tags', renderParagraphs([tags.join(' · ')])),
    renderMapContext(record),
  ];
}

function renderObservations(result: AnalysisResult, record: ExportRecord): Content {
  const hasSeveralPhotos = result.analyzedImageIds.length > 1;
  const items = record.observations.map(({ number, text, image, point }) => {
    const photoNumber = record.photos.findIndex(({ id }) => id === image?.id) + 1;
    const source =
      hasSeveralPhotos && point && buildMarkup` <span class="muted">(photo ${photoNumber})</span>`;
    return buildMarkup`<b>${number}</b>${text}${source}`;
  });
  const heading = `Observations · by the AI model, from the ${hasSeveralPhotos ? 'photos' : 'photo'}`;
  return renderSection('observation', heading, renderParagraphs(items, 'numbered'));
}

function renderCandidate({ label, confidence, reasoning, observationNumbers }: Candidate): Content {
  const citation = observationNumbers.length > 0 && `(${observationNumbers.join(', ')})`;
  return buildMarkup`<b>${label}</b> · ${CONFIDENCE_LABELS[confidence]} confidence. ${reasoning} <span class="muted">${citation}</span>`;
}

function describeStep(
  { finding, index, isDisabled }: VerificationStep,
  notedIndexes: (number | null)[],
): Content {
  if (finding) return formatFinding(finding);
  if (notedIndexes.includes(index)) return 'See your notes';
  return buildMarkup`<span class="muted">${isDisabled ? 'Not safe to do' : 'Not done'}</span>`;
}

function renderFindingsTable(result: AnalysisResult, record: ExportRecord): Content {
  const ranking = rankCandidates(result, record.findings);
  const notedIndexes = record.userObservations
    .filter(({ resultId }) => resultId === result.id)
    .map(({ verificationStepIndex }) => verificationStepIndex);
  const rows = listSteps(result, record.findings).map(
    (step) => buildMarkup`<tr>
      <td><b>${step.name}</b></td>
      <td>${describeStep(step, notedIndexes)}</td>
      <td>${formatLabelsByEffect(ranking, step.index, 'fits')}</td>
      <td>${formatLabelsByEffect(ranking, step.index, 'against')}</td>
    </tr>`,
  );
  return buildMarkup`<table>
    <thead><tr><th style="width: 21%">Test</th><th style="width: 32%">Found</th><th style="width: 21%">Fits</th><th>Counts against</th></tr></thead>
    ${rows}
  </table>`;
}

function renderResult(result: AnalysisResult, record: ExportRecord): Content {
  const { primary, alternatives, priorFindings, isSameSubject, createdAt } = result;
  const time = formatCaptureTime({ ...record, capturedAt: createdAt });
  const prefix = result === record.result ? '' : 'Earlier ';
  const suffix = record.previousResults.length > 0 ? `, ${time}` : '';
  const priorTexts = listFindingTexts({ findings: priorFindings });
  return [
    renderSection('interpretation', `${prefix}Interpretation · by the AI model${suffix}`, [
      !isSameSubject &&
        renderParagraphs(['The photos show different things. This is for photo 1.']),
      renderParagraphs([primary, ...alternatives].map(renderCandidate)),
      renderParagraphs([
        result.noteAnswer && buildMarkup`<b>On your note</b> · ${result.noteAnswer}`,
        result.comparison && buildMarkup`<b>The photos compared</b> · ${result.comparison}`,
      ]),
      priorTexts.length > 0 &&
        renderParagraphs([`Made with your findings:\n${priorTexts.join('\n')}`], 'muted'),
    ]),
    renderSection('plain', `${prefix}Limitations`, renderParagraphs(result.limitations)),
    renderSection(
      'verification',
      `${prefix}Verification · your findings`,
      renderFindingsTable(result, record),
    ),
  ];
}

/** Returns the observations, the current result, the follow-ups, then the earlier results. */
export function renderAnalysis(result: AnalysisResult, record: ExportRecord): Content {
  const exchanges = record.followUps
    .filter(({ kind, status }) => kind === 'question' && status === 'answered')
    .flatMap(({ question, answer }) => [
      buildMarkup`<b>You asked</b> · ${question}`,
      buildMarkup`<b>The AI model answered</b> · ${answer}`,
    ]);
  return [
    renderObservations(result, record),
    renderResult(result, record),
    renderSection('plain', 'Follow-ups', renderParagraphs(exchanges)),
    record.previousResults.map((previousResult) => renderResult(previousResult, record)),
  ];
}
