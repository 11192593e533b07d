import { execFileSync } from 'node:child_process';

function readCacheVersion(variables: Record<string, string>) {
  return execFileSync('node', ['--print', "require('./metro.config').cacheVersion"], {
    encoding: 'utf8',
    env: { ...process.env, ...variables },
  });
}

test.each(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN'])(
  'a change of %s invalidates the transform cache',
  (name) => {
    expect(readCacheVersion({ [name]: 'first' })).not.toBe(readCacheVersion({ [name]: 'second' }));
  },
);
