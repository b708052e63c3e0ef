import { execFileSync } from 'node:child_process';

/** Loads the configuration in Node, as Expo's CLI does. */
function getCacheVersion(variables) {
  const script = "require('./metro.config').cacheVersion";
  const env = { ...process.env, ...variables };
  return execFileSync(process.execPath, ['--print', script], { env, encoding: 'utf8' });
}

test("a bundle for another server does not reuse the first one's inlined address", () => {
  const stagingVersion = getCacheVersion({ EXPO_PUBLIC_SERVER_URL: 'https://staging.example' });
  const liveVersion = getCacheVersion({ EXPO_PUBLIC_SERVER_URL: 'https://live.example' });

  expect(liveVersion).not.toBe(stagingVersion);
});
