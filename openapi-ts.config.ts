import { readFileSync } from 'node:fs';
import { defineConfig } from '@hey-api/openapi-ts';

// An installed app outlives the server's version, so every enum parses a value that it does not know
// as a fallback. An enum that has one of these cautious or general members uses it. Every other enum
// gains the member "unknown", which the compiler then makes each exhaustive table handle.
const FALLBACK_MEMBERS = ['low', 'quick', 'unclear', 'question', 'observation', 'internal_error'];

function getFallback(members: unknown[]): string {
  return FALLBACK_MEMBERS.find((member) => members.includes(member)) ?? 'unknown';
}

function addFallbackMember(key: string, value: unknown): unknown {
  const isEnum = key === 'enum' && Array.isArray(value) && value.length > 1;
  return isEnum ? [...new Set([...value, getFallback(value)])] : value;
}

export default defineConfig({
  input: JSON.parse(readFileSync('server/openapi.json', 'utf8'), addFallbackMember),
  output: { path: 'src/lib/api/generated', entryFile: false },
  plugins: [
    '@hey-api/typescript',
    {
      name: 'zod',
      requests: false,
      dates: { offset: true },
      '~resolvers': {
        enum(context) {
          const members = context.schema.items?.map((item) => item.const) ?? [];
          if (members.length < 2) return undefined;
          const fallback = context.$.literal(getFallback(members));
          return context.nodes.base(context).attr('catch').call(fallback);
        },
      },
    },
  ],
});
