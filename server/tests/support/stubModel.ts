import { expect, onTestFinished } from 'vitest';
import { buildCannedOutput } from '../../dev/fakeVisionModel.js';
import type { ModelRequest, VisionModel } from '../../src/model/visionModel.js';
import { waitForEmptyJobQueue } from './serverState.js';
import type { TestServer } from './testServer.js';

type OutputName = ModelRequest['outputName'];

/** Fields that replace those of the canned output, or raw text that replaces all of it. */
type StubOutput = object | string;

/** Responds with `outputs` in order for each output name, then with the canned output. */
export function createStubModel(outputs: Partial<Record<OutputName, StubOutput[]>> = {}) {
  const requests: ModelRequest[] = [];

  function listPrompts(outputName: OutputName) {
    return requests
      .filter((request) => request.outputName === outputName)
      .map(({ taskPrompt }) => taskPrompt);
  }

  async function generateOutput(request: ModelRequest) {
    const output = outputs[request.outputName]?.[listPrompts(request.outputName).length];
    requests.push(request);
    if (typeof output === 'string') return { text: output, usage: null };
    return { text: JSON.stringify({ ...buildCannedOutput(request), ...output }), usage: null };
  }

  return { modelName: 'stub', generateOutput, requests, listPrompts };
}

/** Keeps the server's providerName, so that an earlier consent still holds. */
export function installModel(server: TestServer, model: Partial<VisionModel>) {
  server.dependencies.visionModel = { ...server.dependencies.visionModel, ...model };
}

export function installStubModel(
  server: TestServer,
  outputs?: Parameters<typeof createStubModel>[0],
) {
  const model = createStubModel(outputs);
  installModel(server, model);
  return model;
}

/** Blocks requests for `outputName` until resumeModel is called, ignoring the abort signal. */
export function installPausedModel(
  server: TestServer,
  outputName: OutputName = 'evidence_interpretation',
) {
  const model = createStubModel();
  let resolveResumed = () => {};
  const resumed = new Promise<void>((resolve) => (resolveResumed = resolve));

  /** Resolves once the jobs that were blocked have ended. */
  function resumeModel() {
    resolveResumed();
    return waitForEmptyJobQueue(server);
  }
  onTestFinished(resumeModel);

  installModel(server, {
    ...model,
    async generateOutput(request) {
      const output = await model.generateOutput(request);
      if (request.outputName === outputName) await resumed;
      return output;
    },
  });
  return {
    listPrompts: model.listPrompts,
    resumeModel,
    waitForRequest: () => expect.poll(() => model.listPrompts(outputName)).not.toEqual([]),
  };
}
