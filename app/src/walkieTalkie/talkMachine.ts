import type {Floor} from '@earshot/protocol';

export type StopReason =
  | 'released'
  | 'timeUp'
  | 'busy'
  | 'overridden'
  | 'floorLost'
  | 'offline'
  | 'noAnswer'
  | 'onCall'
  | 'microphoneFailed';

export interface Press {
  pressId: string;
  channelId: string;
  isEmergency: boolean;
  /** By the server's clock. The microphone opens now, so the 60 s count from here. */
  pressedAt: number;
}

type ActiveTalk = (Press & {phase: 'requesting'}) | (Press & {phase: 'speaking'; streamId: number});

/** This phone's own use of the floor. `stopped` lasts as long as its reason is on screen. */
export type Talk =
  {phase: 'clear'} | ActiveTalk | {phase: 'stopped'; channelId: string; reason: StopReason};

export type TalkEvent =
  | {type: 'pressed'; press: Press; obstacle: StopReason | null}
  | {type: 'granted'; pressId?: string; streamId: number}
  | {type: 'refused'; pressId?: string; reason: StopReason}
  | {type: 'stopped'; pressId: string; reason: StopReason}
  | {type: 'floorChanged'; floor: Floor}
  | {type: 'linkLost'}
  | {type: 'dismissed'};

export const NO_TALK: Talk = {phase: 'clear'};

export function isActive(talk: Talk): talk is ActiveTalk {
  return talk.phase === 'requesting' || talk.phase === 'speaking';
}

/** Returns the same object when the event changes nothing, as for a late answer to an old press. */
export function nextTalk(talk: Talk, event: TalkEvent): Talk {
  switch (event.type) {
    case 'pressed':
      return isActive(talk) ? talk : afterPress(event.press, event.obstacle);
    case 'granted':
      return talk.phase === 'requesting' && talk.pressId === event.pressId
        ? {...talk, phase: 'speaking', streamId: event.streamId}
        : talk;
    case 'refused':
      return talk.phase === 'requesting' && talk.pressId === event.pressId
        ? stop(talk, event.reason)
        : talk;
    case 'stopped':
      return isActive(talk) && talk.pressId === event.pressId ? stop(talk, event.reason) : talk;
    case 'floorChanged':
      return afterFloorChange(talk, event.floor);
    case 'linkLost':
      return isActive(talk) ? stop(talk, 'offline') : talk;
    case 'dismissed':
      return talk.phase === 'stopped' ? NO_TALK : talk;
  }
}

function stop({channelId}: Press, reason: StopReason): Talk {
  return {phase: 'stopped', channelId, reason};
}

function afterPress(press: Press, obstacle: StopReason | null): Talk {
  return obstacle ? stop(press, obstacle) : {...press, phase: 'requesting'};
}

function afterFloorChange(talk: Talk, floor: Floor): Talk {
  if (
    talk.phase !== 'speaking' ||
    talk.channelId !== floor.channelId ||
    talk.streamId === floor.streamId
  ) {
    return talk;
  }
  return stop(talk, floor.speakerId !== null && floor.isEmergency ? 'overridden' : 'floorLost');
}
