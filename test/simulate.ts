// Usage: npm run simulate -- [histories] [first seed]
import { simulate } from './simulation';

async function main() {
  const [histories = 100_000, firstSeed = 1] = process.argv.slice(2).map(Number);
  if (![histories, firstSeed].every((number) => Number.isInteger(number) && number > 0)) {
    throw new Error('Give the number of histories and the first seed as positive whole numbers.');
  }
  const tally = {};
  for (let seed = firstSeed; seed < firstSeed + histories; seed++) {
    await simulate(seed, tally).catch((cause) => {
      throw new Error(`The history with seed ${seed} failed.`, { cause });
    });
    if (seed % 10_000 === 0) console.log(`Seed ${seed}`);
  }
  console.table(tally);
  console.log(`${histories} histories converged, with no opened chapter lost and no best streak lowered.`);
}

void main();
