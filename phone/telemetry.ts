import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { z } from 'zod';

import { DAY_MS } from '../src/progress/dates';
import type { Clock } from '../src/services/clock';
import type { KeyValueStore } from '../src/services/storage';
import type { Telemetry } from '../src/services/telemetry';
import { envelopeOf, envelopeUrlOf, reportSchema, type Report } from './sentry-envelope';

const KEY = 'telemetry_v1';
const KEEP_MS = 7 * DAY_MS;
const MAX_REPORTS = 100;
const MAX_MESSAGE = 500;
const MAX_STACK = 4000;
const SEND_LIMIT_MS = 30_000;
const DEFAULT_PAUSE_S = 60;

/** Stored only while sharing is on. Its id is its own, so that reports cannot be matched to synced progress. */
const queueSchema = z.object({ deviceId: z.string(), reports: z.array(reportSchema) });

type Queue = z.infer<typeof queueSchema>;

const newId = () => randomUUID().replaceAll('-', '');

/** A full disk or a damaged queue costs reports and nothing else. */
function quietly<T>(work: () => T): T | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

interface Options {
  readonly dsn: string | null;
  readonly release: string;
  readonly store: KeyValueStore;
  readonly clock: Pick<Clock, 'now' | 'after'>;
}

/** Queues reports on the device and posts them to the publisher's Sentry project. */
export function createSentryTelemetry({ dsn, release, store, clock }: Options): Telemetry {
  let sharing = false;
  let pausedUntil = 0;
  let sending = Promise.resolve();

  const stamp = () => ({ id: newId(), at: clock.now() });
  const read = () => quietly(() => queueSchema.parse(JSON.parse(store.get(KEY) ?? 'null')));

  function change(changed: (reports: readonly Report[]) => readonly Report[]): Queue | undefined {
    const queue = read();
    if (!queue) return undefined;
    // The absolute age also clears out what was stamped under a clock set far ahead.
    const reports = changed(queue.reports)
      .filter(({ at }) => Math.abs(clock.now() - at) <= KEEP_MS)
      .slice(-MAX_REPORTS);
    store.set(KEY, JSON.stringify({ ...queue, reports }));
    return { ...queue, reports };
  }

  /** Stops at a network failure, which leaves the report queued. Any answer, even a refusal, is final. */
  async function sendAll() {
    while (dsn && sharing) {
      const queue = change((reports) => reports);
      const report = queue?.reports[0];
      if (!report || clock.now() < pausedUntil) return;
      const request = new AbortController();
      const cancelLimit = clock.after(SEND_LIMIT_MS, () => request.abort());
      const response = await fetch(envelopeUrlOf(dsn), {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-sentry-envelope' },
        body: envelopeOf(report, { deviceId: queue.deviceId, release, os: Platform.OS }),
        signal: request.signal,
      }).finally(cancelLimit);
      if (response.status === 429) {
        pausedUntil = clock.now() + (Number(response.headers.get('Retry-After')) || DEFAULT_PAUSE_S) * 1000;
      }
      change((reports) => reports.filter(({ id }) => id !== report.id));
    }
  }

  function flush() {
    sending = sending.then(sendAll).catch(() => undefined);
    return sending;
  }

  function enqueue(report: () => Report) {
    quietly(() => change((reports) => [...reports, report()]));
    void flush();
  }

  return {
    available: dsn !== null,
    flush,
    setSharing(wanted) {
      sharing = wanted && dsn !== null;
      quietly(() => {
        if (!sharing) store.remove(KEY);
        else if (!read()) store.set(KEY, JSON.stringify({ deviceId: newId(), reports: [] }));
      });
    },
    record: ({ name, ...fields }) => enqueue(() => ({ ...stamp(), kind: 'event', name, fields })),
    recordCrash: (thrown) =>
      enqueue(() => {
        const {
          name,
          message,
          stack = '',
        } = thrown instanceof Error ? thrown : { name: 'Error', message: String(thrown) };
        return {
          ...stamp(),
          kind: 'crash',
          name,
          message: message.slice(0, MAX_MESSAGE),
          stack: stack.slice(0, MAX_STACK),
        };
      }),
  };
}

/** The report is queued before React Native's own handler ends the app, and sent at the next launch. */
export function reportUncaughtErrors(telemetry: Telemetry): void {
  const nextHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    telemetry.recordCrash(error);
    nextHandler(error, isFatal);
  });
}
