import { ConfigurationError } from './config.js';

/** Runs an entry point. A ConfigurationError ends the process with its message and no stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
