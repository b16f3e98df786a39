import {getDistance} from 'geolib';

import {MINUTE_MS, type Position} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import type {OwnShare} from '../redux/locationSlice';
import type {SessionCore} from '../session/sessionCore';

const REPORT_INTERVAL_MS = MINUTE_MS;
const REPORT_DISTANCE_M = 50;

interface Report {
  position: Position;
  at: number;
}

function isDue(last: Report | null, next: Report): boolean {
  return (
    last === null ||
    next.at - last.at >= REPORT_INTERVAL_MS ||
    getDistance(last.position, next.position) >= REPORT_DISTANCE_M
  );
}

/** Sends one share's positions until it is cancelled. None is queued: an old one would mislead. */
export function reportPositions(
  {services: {clock, places}, socket}: SessionCore,
  {id: shareId, expiresAt}: OwnShare,
  onTimeUp: () => void,
): Cancel {
  const endsAt = expiresAt === null ? Infinity : Date.parse(expiresAt);
  let last: Report | null = null;
  let isCancelled = false;
  let cancelTimer: Cancel = () => {};

  function consider(position: Position): void {
    const next = {position, at: socket.serverNow()};
    if (isCancelled) {
      return;
    }
    // Android delays background timers, so each position checks the end and the link too.
    if (next.at >= endsAt) {
      onTimeUp();
    } else if (isDue(last, next)) {
      last = next;
      askLater();
      if (!socket.send('location.update', {...position, expiresAt, shareId})) {
        socket.probe();
      }
    }
  }

  function ask(): void {
    if (socket.serverNow() >= endsAt) {
      onTimeUp();
    } else {
      askLater();
      // With no position to be had, the pin goes grey and the next turn tries again.
      places.locate().then(consider, () => {});
    }
  }

  /** An iPhone that lies still may report nothing by itself. */
  function askLater(): void {
    cancelTimer();
    cancelTimer = clock.after(Math.min(REPORT_INTERVAL_MS, endsAt - socket.serverNow()), ask);
  }

  const subscriptions = [
    places.onTracked(consider),
    socket.on('session.ready', () => {
      last = null;
      ask();
    }),
  ];
  ask();

  return () => {
    isCancelled = true;
    cancelTimer();
    subscriptions.forEach(cancel => cancel());
  };
}
