import { simulate } from '../../test/simulation';

test('three devices converge and lose nothing through kills, lost writes, wrong clocks and reinstalls', async () => {
  const tally = {};
  for (let seed = 1; seed <= 150; seed++) await simulate(seed, tally);
  for (const fault of ['kill', 'reinstall', 'clock change', 'cloud write late', 'cloud write lost']) {
    expect(tally[fault]).toBeGreaterThan(50);
  }
});
