import {MAX_MISSED_LISTED} from '@earshot/protocol';

import {noLongerMissed} from '../redux/channelsSlice';
import type {Playing} from '../redux/talkSlice';
import type {SessionCore} from '../session/sessionCore';

export type ReportPlayed = (played: Playing) => void;

/** Tells the server what this phone has played, and tells it again until it has taken note. */
export function startPlayReports({socket, store, employeeId}: SessionCore): ReportPlayed {
  let unnoted: Playing[] = [];

  function send({channelId, transmissionId, isLive}: Playing): void {
    store.dispatch(noLongerMissed({channelId, transmissionId}));
    socket.send('ptt.played', {transmissionId, wasLive: isLive});
  }

  socket.on('session.ready', () => unnoted.forEach(send));
  // A phone can finish playing a transmission before the server has stored it.
  socket.on('ptt.stored', ({transmissionId}) =>
    unnoted.filter(each => each.transmissionId === transmissionId).forEach(send),
  );
  socket.on('ptt.noted', ({transmissionId}) => {
    unnoted = unnoted.filter(each => each.transmissionId !== transmissionId);
  });

  return played => {
    if (played.speakerId !== employeeId) {
      unnoted = [...unnoted, played].slice(-MAX_MISSED_LISTED);
      send(played);
    }
  };
}
