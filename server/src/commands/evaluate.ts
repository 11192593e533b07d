import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigurationError, readServerConfig, runCommand } from '../config.js';
import { evaluateImage, loadImage, type ImageEvaluation } from '../evaluation/imageEvaluation.js';
import { readLabeledImages } from '../evaluation/labelsFile.js';
import { formatEvaluation, formatSummary } from '../evaluation/report.js';
import { renderReportPage } from '../evaluation/reportPage.js';
import {
  createChatCompletionsModel,
  readVisionModelConfig,
} from '../model/chatCompletionsModel.js';
import { addRetries } from '../model/retries.js';

await runCommand(async () => {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || extraArguments.length > 0) {
    throw new ConfigurationError('Usage: npm run evaluate -- <directory that contains labels.csv>');
  }
  const model = createChatCompletionsModel(readVisionModelConfig(process.env));
  const { analysisTimeoutMs } = readServerConfig(process.env);
  // npm runs scripts in the package directory, and sets INIT_CWD to where the command was typed.
  const workingDirectory = process.env.INIT_CWD ?? '.';
  const images = await readLabeledImages(path.resolve(workingDirectory, directory));
  // An unusable image stops the command before the first model call is paid for.
  for (const image of images) await loadImage(image);

  console.log(`Model: ${model.modelName}\n`);
  const evaluations: ImageEvaluation[] = [];
  // One run at a time, so that latency includes no queueing at the model server.
  for (const image of images) {
    const evaluation = await evaluateImage(
      addRetries(model, analysisTimeoutMs),
      image,
      analysisTimeoutMs,
    );
    console.log(formatEvaluation(evaluation));
    evaluations.push(evaluation);
  }
  console.log(`\n${formatSummary(evaluations).join('\n')}`);

  const pageName = `evaluation-${model.modelName.replace(/[^\w.]+/g, '-')}.html`;
  const pagePath = path.resolve(workingDirectory, pageName);
  await writeFile(pagePath, renderReportPage(model.modelName, evaluations));
  console.log(`\nPhotos, marks and results: ${pagePath}`);
  if (evaluations.every(({ failure }) => failure)) process.exitCode = 1;
});
