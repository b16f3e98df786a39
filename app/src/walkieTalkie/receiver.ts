import type {AudioFrame, Floor, HeldFloor} from '@earshot/protocol';

import {selectIsListening, selectListeningIds} from '../redux/listeningSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import {Clip} from './clip';
import type {PlayQueue} from './playQueue';
import type {ReportPlayed} from './playReports';

/** A stream that the server has granted. It gets a clip with the first frame that can be played. */
interface Stream {
  floor: HeldFloor;
  clip: Clip | null;
  wasCutShort: boolean;
  /** The rest is left for Missed, or each frame would try for the audio again during the call. */
  wasSilenced: boolean;
}

/** Turns the frames of granted streams into clips for the queue. Any other frame is ignored. */
export function startReceiver(core: SessionCore, queue: PlayQueue, report: ReportPlayed): void {
  const {socket, store, employeeId} = core;
  const streamsByChannel = new Map<string, Stream>();

  function followFloor(floor: Floor): void {
    const stream = streamsByChannel.get(floor.channelId);
    if (stream?.floor.streamId === floor.streamId) {
      return;
    }
    streamsByChannel.delete(floor.channelId);
    stream?.clip?.end();
    if (floor.speakerId !== null && floor.speakerId !== employeeId) {
      streamsByChannel.set(floor.channelId, {
        floor,
        clip: null,
        wasCutShort: false,
        wasSilenced: false,
      });
    }
  }

  function canPlay({channelId, isEmergency}: HeldFloor): boolean {
    const hasRoom = isEmergency || !queue.isFull;
    return hasRoom && !queue.isSilencedByCall && selectIsListening(store.getState(), channelId);
  }

  async function play(stream: Stream): Promise<void> {
    const clip = new Clip({...stream.floor, isLive: true});
    stream.clip = clip;
    const wasPlayed = await queue.play(clip);
    stream.clip = null;
    stream.wasSilenced = queue.isSilencedByCall;
    if (wasPlayed && clip.hasItsStart && !stream.wasCutShort) {
      report(clip.about);
    }
  }

  function receive(frame: AudioFrame): void {
    const stream = [...streamsByChannel.values()].find(
      each => each.floor.streamId === frame.streamId,
    );
    if (stream && !stream.clip && !stream.wasSilenced && canPlay(stream.floor)) {
      core.inBackground(play(stream));
    }
    stream?.clip?.push(frame);
  }

  socket.on('ptt.floor', followFloor);
  socket.on('audio', receive);
  socket.on('down', () => {
    for (const stream of streamsByChannel.values()) {
      stream.wasCutShort = true;
      stream.clip?.end();
    }
    streamsByChannel.clear();
  });
  socket.on('channel.removed', ({channelId}) => queue.drop(about => about.channelId === channelId));
  core.onClose(
    watch(store, selectListeningIds, ids =>
      queue.drop(about => about.isLive && !ids.includes(about.channelId)),
    ),
  );
}
