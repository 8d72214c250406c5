// Usage: npm run bench:saves. It runs without a JIT, as Hermes does, on storage that is in memory, as MMKV's is.
import { createDevStorage } from '../dev/stand-ins/storage';
import { openSaves } from '../src/state/saves';
import { catalogueOf } from './catalogue';
import { longHistory } from './long-history';
import { createMemoryBacking } from './memory-backing';
import { createAccount } from './phone';

const TODAY = '2027-03-01';
const ROUNDS = 15;
const HISTORIES = {
  'one board': catalogueOf({ chapters: 2 }),
  'one season': catalogueOf({}),
  'ten seasons': catalogueOf(...Array(10).fill({})),
};

async function measure(catalogue) {
  const saved = createMemoryBacking();
  const saves = openSaves(createDevStorage(saved, 'phone'), TODAY, () => {});
  const { history, boards } = longHistory(catalogue, TODAY);
  saves.save(
    { ...saves.atLaunch, history },
    Object.values(boards).map((board) => ({ ...board, table: [] })),
  );

  const samples: Record<string, number[]> = {};
  async function time(name, task) {
    const start = performance.now();
    const result = task();
    if (result instanceof Promise) await result;
    (samples[name] ??= []).push(performance.now() - start);
  }

  for (let round = 0; round < ROUNDS; round++) {
    const phone = createAccount().addPhone({ catalogue, disk: createMemoryBacking(Object.fromEntries(saved.items)) });
    await phone.wait(5000);
    await time('launch and first merge', () => {
      void time('launch', phone.relaunch);
      return phone.wait(0);
    });
    await phone.wait(5000);
    phone.open();
    phone.choose(240);
    await time("day's first snap", () => phone.place(1) && phone.today());
    phone.place(200);
    for (let snap = 0; snap < 38; snap++) await time('snap', () => phone.place(1));
    await time('upload', () => phone.wait(5000));
    await time('last snap', () => phone.place(1) && phone.today());
  }
  const median = (values) => Number(values.sort((a, b) => a - b)[values.length >> 1].toFixed(2));
  return Object.fromEntries(Object.entries(samples).map(([name, values]) => [name, median(values)]));
}

async function main() {
  const table = {};
  for (const [name, catalogue] of Object.entries(HISTORIES)) table[name] = await measure(catalogue);
  console.log('Median milliseconds');
  console.table(table);
}

void main();
