import { z } from 'zod';

/** Captures the scheme, the public key, the host with any path prefix, and the project number. */
export const DSN_PATTERN = /^(https?):\/\/(\w+)@([\w.:/-]+)\/(\d+)$/;

export const envelopeUrlOf = (dsn: string): string =>
  dsn.replace(DSN_PATTERN, '$1://$3/api/$4/envelope/?sentry_version=7&sentry_key=$2');

/** `id` is 32 hex digits and `at` is in milliseconds. */
const stamp = { id: z.string(), at: z.number() };

export const reportSchema = z.discriminatedUnion('kind', [
  z.object({
    ...stamp,
    kind: z.literal('event'),
    name: z.string(),
    fields: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
  z.object({ ...stamp, kind: z.literal('crash'), name: z.string(), message: z.string(), stack: z.string() }),
]);

export type Report = z.infer<typeof reportSchema>;

interface Origin {
  readonly deviceId: string;
  readonly release: string;
  readonly os: string;
}

/** Sentry wants the outermost call first. Folders are dropped, as on iOS they name the app's container. */
function framesOf(stack: string) {
  return [...stack.matchAll(/^\s*at (.+?) \((?:.*[/ ])?(.+):(\d+):(\d+)\)$/gm)]
    .map(([, name, filename, line, column]) => ({
      function: name,
      filename,
      lineno: Number(line),
      colno: Number(column),
    }))
    .reverse();
}

function crashLines({ id, at, name, message, stack }: Report & { kind: 'crash' }, { deviceId, release, os }: Origin) {
  const event = {
    event_id: id,
    timestamp: at / 1000,
    platform: 'javascript',
    level: 'error',
    release,
    user: { id: deviceId },
    contexts: { os: { name: os } },
    // Without this, Sentry stores the sender's IP address with every JavaScript event.
    sdk: { name: 'daily-jigsaw-story', version: release, settings: { infer_ip: 'never' } },
    exception: { values: [{ type: name, value: message, stacktrace: { frames: framesOf(stack) } }] },
  };
  return [{ event_id: id }, { type: 'event' }, event];
}

function logLines({ id, at, name, fields }: Report & { kind: 'event' }, { deviceId, release, os }: Origin) {
  const attributes = Object.entries({ ...fields, 'user.id': deviceId, 'sentry.release': release, 'os.name': os }).map(
    ([key, value]) => [key, { value, type: typeof value === 'number' ? 'integer' : 'string' }] as const,
  );
  const log = {
    timestamp: at / 1000,
    level: 'info',
    body: name,
    trace_id: id,
    attributes: Object.fromEntries(attributes),
  };
  return [
    {},
    { type: 'log', item_count: 1, content_type: 'application/vnd.sentry.items.log+json' },
    { version: 2, ingest_settings: { infer_ip: 'never', infer_user_agent: 'never' }, items: [log] },
  ];
}

/** A crash travels as a Sentry event and anything else as a Sentry log. */
export function envelopeOf(report: Report, origin: Origin): string {
  const lines = report.kind === 'crash' ? crashLines(report, origin) : logLines(report, origin);
  return lines.map((line) => JSON.stringify(line)).join('\n');
}
