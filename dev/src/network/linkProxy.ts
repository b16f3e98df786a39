import {once} from 'node:events';
import {type AddressInfo, type Socket, connect, createServer} from 'node:net';
import {Transform, pipeline} from 'node:stream';

const LOOPBACK = '127.0.0.1';
/** How many reads may be on their way in one direction before the sender is held back. */
const MAX_CHUNKS_IN_FLIGHT = 1024;

export interface LinkProxyOptions {
  /** A port on this machine, or a Unix socket such as PostgreSQL's. */
  target: {port: number} | {path: string};
  roundTripMs?: number;
}

export interface LinkProxy {
  /** Connect to this port on 127.0.0.1 in place of the target. */
  port: number;
  /** Keeps connections open and holds their bytes until `restore`, as a weak signal does. */
  stall(): void;
  /** Drops every connection, and each new one until `restore`. */
  cut(): void;
  restore(): void;
  close(): Promise<void>;
}

interface ChunkInFlight {
  bytes: Buffer;
  arrived: Promise<void> | undefined;
}

/** Starts each chunk's delay as it is read, so that the delays overlap as they do on a wire. */
function depart(oneWayMs: number): Transform {
  return new Transform({
    readableObjectMode: true,
    readableHighWaterMark: MAX_CHUNKS_IN_FLIGHT,
    transform(bytes: Buffer, _encoding, done) {
      const arrived =
        oneWayMs > 0 ? new Promise<void>(resolve => setTimeout(resolve, oneWayMs)) : undefined;
      done(null, {bytes, arrived} satisfies ChunkInFlight);
    },
  });
}

function arrive(stallEnded: () => Promise<void> | undefined): Transform {
  return new Transform({
    writableObjectMode: true,
    async transform({bytes, arrived}: ChunkInFlight, _encoding, done) {
      await arrived;
      await stallEnded();
      done(null, bytes);
    },
  });
}

/** A TCP proxy on loopback that stands in for a slow or failing network. */
export async function startLinkProxy({
  target,
  roundTripMs = 0,
}: LinkProxyOptions): Promise<LinkProxy> {
  const sockets = new Set<Socket>();
  let isCut = false;
  let stallEnded: Promise<void> | undefined;
  let endStall: (() => void) | undefined;

  function carry(from: Socket, to: Socket): void {
    sockets.add(from);
    from.once('close', () => sockets.delete(from));
    pipeline(
      from,
      depart(roundTripMs / 2),
      arrive(() => stallEnded),
      to,
      // A failure destroys both sockets, which is how each end hears of it.
      () => {},
    );
  }

  const socketOptions = {allowHalfOpen: true, noDelay: true};
  const server = createServer(socketOptions, near => {
    if (isCut) {
      near.destroy();
      return;
    }
    const far = connect({...socketOptions, ...target, host: LOOPBACK});
    carry(near, far);
    carry(far, near);
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  function cut(): void {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    cut,
    stall() {
      stallEnded ??= new Promise(resolve => (endStall = resolve));
    },
    restore() {
      isCut = false;
      stallEnded = undefined;
      endStall?.();
    },
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
