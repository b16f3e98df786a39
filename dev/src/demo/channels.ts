import {randomUUID} from 'node:crypto';

import {MINUTE_MS} from '@earshot/protocol';
import {storePlays} from '@earshot/server/src/channels/hearings';
import {createChannel} from '@earshot/server/src/channels/managedChannels';
import {openChannel} from '@earshot/server/src/channels/openChannel';
import {storeSpeech} from '@earshot/server/src/channels/recorder';
import type {Services} from '@earshot/server/src/services';

import type {DemoCrew} from './company';
import {at} from './post';
import {speechFrom} from './speech';
import {DEMO_STAFF, type DemoPerson} from './staff';

interface Line {
  /** Counted back from now, since history lasts only a day. */
  minutesAgo: number;
  speaker: DemoPerson;
  sample: string;
  isEmergency?: boolean;
  replayedBy?: DemoPerson[];
  missedBy?: DemoPerson[];
}

interface Script {
  members: DemoPerson[];
  lines: Line[];
}

const CHANNELS: Record<string, Script> = {
  'Quay 4 cranes': {
    members: ['priya', 'ana', 'marek', 'tom', 'lena', 'omar', 'dario', 'jonah'],
    lines: [
      {minutesAgo: 44, speaker: 'tom', sample: 'talk-trucks.wav'},
      {
        minutesAgo: 21,
        speaker: 'ana',
        sample: 'talk-lashing.wav',
        replayedBy: ['omar'],
        missedBy: ['tom', 'jonah'],
      },
      {minutesAgo: 9, speaker: 'lena', sample: 'talk-stop.wav', isEmergency: true},
      {minutesAgo: 3, speaker: 'marek', sample: 'talk-berth.wav', missedBy: ['ana', 'omar']},
    ],
  },
  Safety: {members: Object.keys(DEMO_STAFF) as DemoPerson[], lines: []},
  'Gate and yard': {
    members: ['priya', 'ana', 'tom', 'grace', 'mei', 'zara'],
    lines: [
      {minutesAgo: 46, speaker: 'tom', sample: 'talk-trucks.wav', missedBy: ['ana', 'priya']},
    ],
  },
  Maintenance: {members: ['priya', 'ana', 'sofia', 'henrik'], lines: []},
};

const ANA_AND_PRIYA: Script = {
  members: ['ana', 'priya'],
  lines: [{minutesAgo: 19, speaker: 'ana', sample: 'talk-lashing.wav'}],
};

async function perform(
  services: Services,
  crew: DemoCrew,
  channelId: string,
  {members, lines}: Script,
): Promise<void> {
  for (const {minutesAgo, speaker, sample, isEmergency = false, replayedBy, missedBy} of lines) {
    const transmissionId = randomUUID();
    const startedAt = services.clock.now() - minutesAgo * MINUTE_MS;
    const about = {channelId, transmissionId, speakerId: crew[speaker].employeeId, isEmergency};
    await storeSpeech(services, {...about, startedAt, ...speechFrom(sample)});

    const plays = members
      .filter(person => !missedBy?.includes(person))
      .map(person => ({
        transmissionId,
        employeeId: crew[person].employeeId,
        wasLive: !replayedBy?.includes(person),
      }));
    await storePlays({...services, clock: {now: () => startedAt + 2 * MINUTE_MS}}, plays);
  }
}

export async function seedChannels(services: Services, crew: DemoCrew): Promise<void> {
  const lastWeek = at(services, '08:15', 7);
  for (const [name, script] of Object.entries(CHANNELS)) {
    const memberIds = script.members.map(person => crew[person].employeeId);
    const channel = await createChannel(lastWeek, crew.priya, {name, memberIds});
    await perform(services, crew, channel.id, script);
  }
  const oneToOne = await openChannel(lastWeek, crew.ana, {employeeId: crew.priya.employeeId});
  await perform(services, crew, oneToOne.id, ANA_AND_PRIYA);
}
