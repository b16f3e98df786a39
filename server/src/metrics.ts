import {Counter, Gauge, Histogram, Registry} from 'prom-client';

export interface Metrics {
  registry: Registry;
  sockets: Gauge;
  events: Counter<'type'>;
  audioFrames: Counter;
  requestSeconds: Histogram<'method' | 'route' | 'status'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    sockets: new Gauge({name: 'earshot_sockets', help: 'Signed-in sockets', registers}),
    events: new Counter({
      name: 'earshot_events_total',
      help: 'Events from phones',
      labelNames: ['type'],
      registers,
    }),
    audioFrames: new Counter({
      name: 'earshot_audio_frames_total',
      help: 'Audio frames from phones',
      registers,
    }),
    requestSeconds: new Histogram({
      name: 'earshot_request_seconds',
      help: 'Time to answer an HTTP request',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
  };
}
