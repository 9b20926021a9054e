import { Counter, exponentialBuckets, Histogram, Registry } from 'prom-client';

/** From 1 ms to 16 s. */
const DURATION_BUCKETS_S = exponentialBuckets(0.001, 2, 15);

/** The metrics that a server updates as it works. No label may identify a member. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'bavn_request_duration_seconds',
      help: 'Time from the request headers to the end of the response',
      labelNames: ['method', 'route', 'status'],
      buckets: DURATION_BUCKETS_S,
      registers,
    }),
    fanOutDuration: new Histogram({
      name: 'bavn_alarm_fan_out_seconds',
      help: "Time to match and store a new alarm and write it to this server's sockets",
      buckets: DURATION_BUCKETS_S,
      registers,
    }),
    alarmsWithoutRecipients: new Counter({
      name: 'bavn_alarms_without_recipients_total',
      help: 'New alarms that matched no contact and no nearby member',
      registers,
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
