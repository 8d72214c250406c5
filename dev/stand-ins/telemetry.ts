import { createStore } from 'zustand/vanilla';

import type { Telemetry, TelemetryEvent } from '../../src/services/telemetry';

type Sent = TelemetryEvent | { readonly name: 'crash'; readonly message: string };

/** Sends nothing anywhere. What would have been sent since launch is in `view`. */
export function createStandInTelemetry() {
  const view = createStore(() => ({ sharing: false, sent: [] as readonly Sent[] }));
  const send = (report: Sent) => view.setState(({ sharing, sent }) => ({ sent: sharing ? [...sent, report] : sent }));
  const telemetry: Telemetry = {
    available: true,
    setSharing: (sharing) => view.setState({ sharing }),
    record: send,
    recordCrash: (error) => send({ name: 'crash', message: String(error) }),
    flush: () => Promise.resolve(),
  };
  return { ...telemetry, view };
}
