// The fixtures are what released apps have written. They are never edited or regenerated: a new format adds its own.
import cloudV1 from '../../test/fixtures/cloud-v1.json';
import deviceV1 from '../../test/fixtures/device-v1.json';
import { createAccount, createPhone } from '../../test/phone';

const at = '2027-03-05T18:00+01:00';

function expectTheSavedGame(phone) {
  expect(phone.opened()).toEqual(['s1-001', 's1-002', 's1-003', 's1-040']);
  expect(phone.today()).toMatchObject({ streak: 4, hintsLeft: 2, daily: { chapterId: 's1-004', solved: false } });
  expect(phone.board('s1-003').placed).toHaveLength(25);
  expect(phone.board('s1-004')).toMatchObject({ pieceCount: 96, cutId: 'B', placed: [0, 5, 6, 95], placedBefore: 2 });
  expect(phone.open('s1-001')).toMatchObject({ pieceCount: 96, cutId: 'B' });
  expect(phone.trouble()).toBeNull();
}

test("version 1 of a device's storage opens", () => {
  const phone = createPhone({ at });
  for (const [store, items] of Object.entries(deviceV1)) {
    for (const [key, text] of Object.entries(items)) phone.storage[store].set(key, text);
  }
  phone.relaunch();
  expectTheSavedGame(phone);
  expect(phone.board('s1-004').table).toEqual([{ pieces: [40, 41], x: -120.5, y: 64 }]);
  expect(phone.state()).toMatchObject({
    unread: ['s1-003'],
    rights: { seasonOne: true },
    settings: { textSize: 24, theme: 'dark' },
  });
});

test('version 1 of a cloud account opens', async () => {
  const account = createAccount();
  for (const [key, text] of Object.entries(cloudV1)) await account.cloud.write(key, text);
  const phone = account.addPhone({ at });
  await phone.wait(0);
  expectTheSavedGame(phone);
});
