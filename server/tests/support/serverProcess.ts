import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** The child inherits no variable, so it reaches only the servers that `environment` names. */
export function spawnServerProcess(
  environment: Record<string, string>,
  entryPath = 'tests/support/serverProcessMain.ts',
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode: Promise<number | null> = once(child, 'close').then(([code]) => code);

  async function waitForOutput(pattern: RegExp) {
    while (!pattern.test(output)) {
      const hasExited = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exitCode.then(() => true),
      ]);
      if (hasExited) throw new Error(`The server exited before printing ${pattern}:\n${output}`);
    }
    return pattern.exec(output)?.[1];
  }

  return {
    exitCode,
    /** Returns stdout and stderr, interleaved. */
    getOutput: () => output,
    /** Resolves to the first capture group of `pattern`. */
    waitForOutput,
    stopProcess(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}

export async function startServerProcess(environment: Record<string, string>) {
  const serverProcess = spawnServerProcess(environment);
  const port = Number(await serverProcess.waitForOutput(/"port":(\d+),"msg":"server listening"/));
  return { ...serverProcess, port, url: `http://127.0.0.1:${port}` };
}
