import { getEnvelopeEndpointWithUrlEncodedAuth, makeDsn, parseEnvelope } from '@sentry/core';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

import { createStandInTelemetry } from '../dev/stand-ins/telemetry';
import { afterTimeout } from '../src/services/clock';
import { memoryStore } from '../test/memory-store';
import { envelopeUrlOf } from './sentry-envelope';
import { createSentryTelemetry, reportUncaughtErrors } from './telemetry';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

const DAY = 86_400_000;
const opened = (index) => ({ name: 'chapter_opened' as const, chapterId: `s1-${index}` });
let server, dsn, received, respond, store, now;

const accept = (response) => response.end('{}');
const goOffline = () => (respond = null);
const payloads = () => received.map(({ envelope: [, [[, payload]]] }) => payload);
const attribute = (name) => payloads().map(({ items: [log] }) => log.attributes[name].value);

function launch({ sharing = true, ...options } = {}) {
  const clock = { now: () => now, after: afterTimeout };
  const telemetry = createSentryTelemetry({ dsn, release: '1.2.3', store, clock, ...options });
  telemetry.setSharing(sharing);
  return telemetry;
}

beforeAll(async () => {
  // The preset replaces fetch with Expo's native one. This is Node's, from outside Jest's sandbox.
  globalThis.fetch = runInThisContext('fetch');
  server = createServer(async (request, response) => {
    const body = await text(request);
    if (!respond) return request.socket.destroy();
    received.push({ url: request.url, type: request.headers['content-type'], envelope: parseEnvelope(body) });
    return respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  dsn = `http://publickey@127.0.0.1:${server.address().port}/42`;
});
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  [received, respond, store, now] = [[], accept, memoryStore(), Date.parse('2027-01-07T12:00:00Z')];
});

test.each(['https://abc@o1.ingest.sentry.example/42', 'https://abc@sentry.example:9000/under/path/7'])(
  "%s gives the address that Sentry's own SDK posts to",
  (address) => expect(envelopeUrlOf(address)).toBe(getEnvelopeEndpointWithUrlEncodedAuth(makeDsn(address)!)),
);

test.each([
  ['the adapter', () => launch({ sharing: false }), () => payloads().map(({ items }) => items?.[0].body ?? 'crash')],
  ['the stand-in', createStandInTelemetry, ({ view }) => view.getState().sent.map(({ name }) => name)],
])('%s sends, in order, only what happens while sharing is on', async (_, open, sentBy) => {
  const telemetry = open();
  telemetry.record(opened(1));
  telemetry.setSharing(true);
  telemetry.record({ name: 'purchase_completed', productId: 'annual' });
  telemetry.recordCrash(new Error('no such piece'));
  await telemetry.flush();
  telemetry.setSharing(false);
  telemetry.record(opened(2));
  await telemetry.flush();
  expect(sentBy(telemetry)).toEqual(['purchase_completed', 'crash']);
});

test('an event arrives as a Sentry log that holds its fields, a random id and nothing else', async () => {
  const telemetry = launch();
  telemetry.record({ name: 'puzzle_solved', chapterId: 's1-003', pieceCount: 96, cutId: 'B', hintsUsed: 2 });
  await telemetry.flush();
  expect(received).toMatchObject([
    {
      url: '/api/42/envelope/?sentry_version=7&sentry_key=publickey',
      type: 'application/x-sentry-envelope',
      envelope: [{}, [[{ type: 'log', item_count: 1 }, { items: [{ body: 'puzzle_solved', timestamp: now / 1000 }] }]]],
    },
  ]);
  expect(payloads()[0].items[0].attributes).toEqual({
    chapterId: { type: 'string', value: 's1-003' },
    pieceCount: { type: 'integer', value: 96 },
    cutId: { type: 'string', value: 'B' },
    hintsUsed: { type: 'integer', value: 2 },
    'user.id': { type: 'string', value: expect.stringMatching(/^[0-9a-f]{32}$/) },
    'sentry.release': { type: 'string', value: '1.2.3' },
    'os.name': { type: 'string', value: expect.stringMatching(/^(ios|android)$/) },
  });
});

test("an uncaught error is saved before React Native's handler runs, and sent at the next launch", async () => {
  goOffline();
  let savedInTime = false;
  const original = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(() => (savedInTime = store.get('telemetry_v1').includes('no such piece')));
  const dying = launch();
  reportUncaughtErrors(dying);
  const stack = [
    'TypeError: no such piece',
    '    at snap (address at /var/containers/0F3A/Jigsaw.app/main.jsbundle:1:4200)',
    '    at forEach (native)',
    '    at drop (address at index.android.bundle:1:77)',
  ].join('\n');
  ErrorUtils.getGlobalHandler()(Object.assign(new TypeError('no such piece'), { stack }), true);
  ErrorUtils.setGlobalHandler(original);
  await dying.flush();
  expect(savedInTime).toBe(true);

  respond = accept;
  await launch().flush();
  const [[header, [[item, event]]]] = received.map(({ envelope }) => envelope);
  expect([item.type, event.event_id]).toEqual(['event', header.event_id]);
  expect(event.exception.values).toEqual([
    {
      type: 'TypeError',
      value: 'no such piece',
      stacktrace: {
        frames: [
          { function: 'drop', filename: 'index.android.bundle', lineno: 1, colno: 77 },
          { function: 'snap', filename: 'main.jsbundle', lineno: 1, colno: 4200 },
        ],
      },
    },
  ]);
});

test.each([
  ['sharing is off', { sharing: false }, true],
  ['no address is configured', { dsn: null }, false],
])('nothing is kept or sent when %s', async (_, options, available) => {
  const telemetry = launch(options);
  telemetry.record(opened(1));
  telemetry.recordCrash(new Error('lost'));
  await telemetry.flush();
  expect([received, store.keys(), telemetry.available]).toEqual([[], [], available]);
});

test('turning sharing off discards the queue and the id', async () => {
  const telemetry = launch();
  telemetry.record(opened(1));
  await telemetry.flush();
  goOffline();
  telemetry.record(opened(2));
  await telemetry.flush();
  telemetry.setSharing(false);
  respond = accept;
  telemetry.setSharing(true);
  telemetry.record(opened(3));
  await telemetry.flush();
  expect(attribute('chapterId')).toEqual(['s1-1', 's1-3']);
  expect(new Set(attribute('user.id')).size).toBe(2);
});

test('offline, events wait for seven days and no longer', async () => {
  goOffline();
  const telemetry = launch();
  telemetry.record(opened(1));
  now += 2 * DAY;
  telemetry.record(opened(2));
  await telemetry.flush();
  now += 6 * DAY;
  respond = accept;
  await launch().flush();
  expect(attribute('chapterId')).toEqual(['s1-2']);
});

test('the queue keeps the newest hundred', async () => {
  const telemetry = launch();
  for (let index = 1; index <= 120; index++) telemetry.record(opened(index));
  await telemetry.flush();
  expect(attribute('chapterId')).toEqual(Array.from({ length: 100 }, (_, i) => `s1-${i + 21}`));
});

test.each([400, 500])('a report refused with %d is not sent again', async (status) => {
  respond = (response) => response.writeHead(status).end();
  const telemetry = launch();
  telemetry.record(opened(1));
  await telemetry.flush();
  await telemetry.flush();
  expect(received).toHaveLength(1);
});

test('a 429 pauses sending for as long as the server asks', async () => {
  respond = (response) => response.writeHead(429, { 'Retry-After': '120' }).end();
  const telemetry = launch();
  telemetry.record(opened(1));
  telemetry.record(opened(2));
  await telemetry.flush();
  now += 119_000;
  await telemetry.flush();
  expect(received).toHaveLength(1);
  now += 1000;
  await telemetry.flush();
  expect(attribute('chapterId')).toEqual(['s1-1', 's1-2']);
});

test('a request that is never answered is given up, and its report is kept', async () => {
  let giveUp;
  respond = () => giveUp();
  const after = (_, task) => {
    giveUp = task;
    return () => undefined;
  };
  const telemetry = launch({ clock: { now: () => now, after } });
  telemetry.record(opened(1));
  await telemetry.flush();
  [received, respond] = [[], accept];
  await telemetry.flush();
  expect(attribute('chapterId')).toEqual(['s1-1']);
});

test('a damaged queue is replaced, and a full disk never reaches the player', async () => {
  store.set('telemetry_v1', '{"reports":[{');
  const telemetry = launch();
  telemetry.record(opened(1));
  await telemetry.flush();
  expect(received).toHaveLength(1);

  store.set = () => {
    throw new Error('No room');
  };
  expect(() => telemetry.recordCrash('not even an Error')).not.toThrow();
  await expect(telemetry.flush()).resolves.toBeUndefined();
});
