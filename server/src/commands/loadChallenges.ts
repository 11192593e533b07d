import { openContentStorage } from '../challenges/contentStorage.js';
import { loadStarterChallenges } from '../challenges/starterContent.js';
import { runCommand } from '../config.js';

await runCommand(async () => {
  const storage = await openContentStorage(process.env);
  console.log(`Starter questions added: ${await loadStarterChallenges(storage)}`);
  await storage.pool.end();
});
