import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A startup failure whose message tells the operator what to change. */
export class ConfigurationError extends Error {}

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(variables);
  if (parsed.success) return parsed.data;

  const issueMessages = parsed.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid (${issue.message})` : `${name} is not set`;
  });
  throw new ConfigurationError(
    `${issueMessages.join('; ')}. Correct the environment or .env, as docs/operations.md describes.`,
  );
}

export function hasVariableWithPrefix(environment: Environment, prefix: string): boolean {
  return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
}

export function readDatabaseUrl(environment: Environment): string {
  const schema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });
  return parseEnvironment(schema, environment).DATABASE_URL;
}

export function readImageDirectory(environment: Environment): string {
  return parseEnvironment(z.object({ IMAGE_DIRECTORY: z.string() }), environment).IMAGE_DIRECTORY;
}

const MAX_ANALYSIS_TIMEOUT_MS = 3_600_000;

export interface ServerConfig {
  port: number;
  analysisTimeoutMs: number;
  workerConcurrency: number;
  trustedProxyCount: number;
}

const serverVariablesSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  ANALYSIS_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .positive()
    .max(MAX_ANALYSIS_TIMEOUT_MS)
    .default(120_000),
  WORKER_CONCURRENCY: z.coerce.number().int().positive().default(16),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export function readServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverVariablesSchema, environment);
  return {
    port: variables.PORT,
    analysisTimeoutMs: variables.ANALYSIS_TIMEOUT_MS,
    workerConcurrency: variables.WORKER_CONCURRENCY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
  };
}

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
