// npm run simulate -- --seeds COUNT --first SEED
import { parseArgs } from 'node:util';

import type { EventCounts } from './runtime';
import { simulateSeed } from './simulateSeed';

const PROGRESS_INTERVAL = 500;

function parsePositiveInteger(flag: string, text: string) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`--${flag} must be a positive integer, not "${text}"`);
}

async function runSeeds() {
  const { values } = parseArgs({
    options: { seeds: { type: 'string', default: '200' }, first: { type: 'string', default: '1' } },
  });
  const seedCount = parsePositiveInteger('seeds', values.seeds);
  const firstSeed = parsePositiveInteger('first', values.first);
  const eventCounts: EventCounts = new Map();
  let failureCount = 0;

  for (let index = 0; index < seedCount; index += 1) {
    if (index > 0 && index % PROGRESS_INTERVAL === 0) console.log(`${index} seeds run`);
    await simulateSeed(firstSeed + index, eventCounts).catch((error) => {
      failureCount += 1;
      console.error(error);
    });
  }
  console.table(Object.fromEntries([...eventCounts].sort()));
  console.log(`${seedCount - failureCount} of ${seedCount} seeds passed, from seed ${firstSeed}`);
  if (failureCount > 0) process.exitCode = 1;
}

runSeeds().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
