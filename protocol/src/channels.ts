import {z} from 'zod';

import {idField} from './fields';

const inChannel = z.object({channelId: idField});

export const channelClientEvents = {
  'ptt.join': inChannel,
  'ptt.leave': inChannel,
  'ptt.press': inChannel,
  'ptt.release': inChannel,
};

export interface ChannelServerEvents {
  'ptt.floor': {channelId: string; speakerId: string | null; streamId: number | null};
  'ptt.busy': {channelId: string; speakerId: string};
}
