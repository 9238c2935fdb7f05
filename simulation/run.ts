import { openSchool } from './school';
import { simulate } from './simulate';

const [count = 200, first = 1] = process.argv.slice(2).map(Number);
if (![count, first].every((value) => Number.isInteger(value) && value > 0)) {
  console.error('Usage: npx tsx simulation/run.ts [NUMBER OF SEEDS] [FIRST SEED]');
  process.exit(2);
}

const school = await openSchool();
const totals: Record<string, number> = {};
const began = performance.now();
let failures = 0;
try {
  for (let seed = first; seed < first + count; seed++) {
    const { violation, counts } = await simulate(school, seed);
    for (const [name, times] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + times;
    if (violation) {
      failures += 1;
      console.log(`Seed ${seed}: ${violation.message}`);
    }
    if (seed % 1000 === 0) console.log(`Reached seed ${seed}`);
  }
} finally {
  await school.close();
}
console.log(totals);
console.log(`${count} seeds, ${failures} failed, in ${Math.round((performance.now() - began) / 1000)} s`);
process.exitCode = failures > 0 ? 1 : 0;
