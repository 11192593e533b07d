import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { respondWithOutput, startChatCompletionsMock } from '../support/chatCompletionsMock.js';
import { createEvaluationDirectory } from '../support/evaluationDirectory.js';
import { buildCandidate, buildObservations } from '../support/pipeline.js';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const HEADER = 'file,evidence_type,label';

const mock = await startChatCompletionsMock();

/** Runs the command in `directory`, with a relative path as its argument. */
function runEvaluate(directory: string) {
  const commandArguments = ['run', '--silent', '--prefix', SERVER_DIRECTORY, 'evaluate', '--', '.'];
  // The empty key overrides one in a developer's .env file.
  const env = { ...process.env, ...mock.environment, VISION_MODEL_API_KEY: '' };
  return new Promise((resolve) => {
    execFile('npm', commandArguments, { cwd: directory, env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('the command prints each outcome and the summary', async () => {
  const directory = await createEvaluationDirectory(
    `${HEADER}\na.jpg,rock,granite\nb.jpg,rock,syenite\na.jpg,map,fold`,
  );
  mock.enqueueResponses(respondWithOutput(), respondWithOutput());
  mock.enqueueResponses(
    respondWithOutput({ observations: buildObservations('It is quartz.') }),
    respondWithOutput(),
    respondWithOutput({ primary: buildCandidate({ label: 'Slag', confidence: 'low' }) }),
  );
  mock.enqueueResponses(respondWithOutput({ hazards: null }), respondWithOutput({ hazards: null }));

  const { exitCode, stdout } = await runEvaluate(directory);

  expect(exitCode).toBe(0);
  expect(stdout.trim().split('\n')).toEqual([
    'Model: mock-vision-1',
    '',
    'a.jpg: match: "Granite" (medium), expected "granite"',
    'b.jpg: match in an alternative: "Slag" (low), expected "syenite"',
    expect.stringMatching(/^a\.jpg: failed with invalid_output: .* at hazards$/),
    '',
    'Runs with valid output: 2 of 3 (67%)',
    '  without a retry: 1 of 3 (33%)',
    '  failed with invalid_output: 1',
    'First-attempt observations with a wording violation: 1 of 6 (17%)',
    'Label matches in valid runs: 1 of 2 (50%)',
    '  at medium confidence: 1 of 1 (100%)',
    '  at low confidence: 0 of 1 (0%)',
    'Label among the candidates in valid runs: 2 of 2 (100%)',
    'Tokens: not reported by the model server',
    expect.stringMatching(/^Latency of valid runs: p50 [\d.]+ s, p95 [\d.]+ s$/),
    '',
    expect.stringMatching(/^Photos, marks and results: .*evaluation-mock-vision-1\.html$/),
  ]);
});

test('the command writes its page to the working directory', async () => {
  const directory = await createEvaluationDirectory(`${HEADER}\na.jpg,rock,basalt`);

  await runEvaluate(directory);

  const page = await readFile(path.join(directory, 'evaluation-mock-vision-1.html'), 'utf8');
  expect(page).toContain('a.jpg: no match: &quot;Granite&quot; (medium)');
});

test('the command fails with the cause when no run completes', async () => {
  const directory = await createEvaluationDirectory(`${HEADER}\na.jpg,rock,granite`);
  mock.enqueueResponses((_request, response) => response.sendStatus(401));

  expect(await runEvaluate(directory)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringMatching(/failed with model_unavailable: .*HTTP 401/),
  });
});

test('a file that is not an image stops the command before any model call', async () => {
  const directory = await createEvaluationDirectory(
    `${HEADER}\na.jpg,rock,granite\nlabels.csv,rock,granite`,
  );

  expect(await runEvaluate(directory)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot use .*labels\.csv/m),
  });
  expect(mock.requests).toEqual([]);
});
