import type {Transaction} from 'sequelize';

import {FRAME_MS, MINUTE_MS, type TransmissionRef, packRecording} from '@earshot/protocol';

import {seal} from '../encryption/cipher';
import type {Services} from '../services';
import {recordingContext, summarise} from './history';

/** Anything shorter is a brush against the button, and would only clutter the history. */
export const MIN_KEPT_MS = 320;
const GIVE_UP_AFTER_MS = 10 * MINUTE_MS;

export interface Speech extends TransmissionRef {
  startedAt: number;
  frames: Uint8Array[];
  waveform: number[];
}

/** The locks order this against history being turned off, and against the speaker being erased. */
async function insert(
  {db, keys}: Services,
  speech: Speech,
  transaction: Transaction,
): Promise<void> {
  const {transmissionId: id, channelId, speakerId, isEmergency, frames} = speech;
  const locked = {lock: transaction.LOCK.SHARE, transaction};
  const channel = await db.Channel.findByPk(channelId, locked);
  const member = await db.ChannelMember.findOne({
    where: {channelId, employeeId: speakerId},
    ...locked,
  });
  if (!channel || !member) {
    return;
  }
  const key = await keys.forCompany(channel.companyId, transaction);
  const isRecorded = channel.keepsHistory && frames.length > 0;
  await db.Transmission.create(
    {
      id,
      channelId,
      speakerId,
      isEmergency,
      startedAt: new Date(speech.startedAt),
      durationMs: frames.length * FRAME_MS,
      waveform: isRecorded ? speech.waveform : [],
      sealedRecording: isRecorded ? seal(key, recordingContext(id), packRecording(frames)) : null,
    },
    {ignoreDuplicates: true, returning: false, transaction},
  );
}

export async function storeSpeech(services: Services, speech: Speech): Promise<void> {
  await services.db.transaction(transaction => insert(services, speech, transaction));
  for (const {companyId, memberIds, transmission} of await summarise(services, [
    speech.transmissionId,
  ])) {
    services.hub.toEmployees(companyId, memberIds, {type: 'ptt.stored', data: transmission});
  }
}

/** Stores each finished transmission, and holds on to it while the database is out of reach. */
export class Recorder {
  private readonly unstored: Speech[] = [];

  constructor(private readonly services: Services) {}

  keep(speech: Speech): void {
    if (speech.isEmergency || speech.frames.length * FRAME_MS >= MIN_KEPT_MS) {
      this.services.tasks.watch('store a transmission', this.store(speech));
    }
  }

  async retry(): Promise<void> {
    await Promise.all(this.unstored.splice(0).map(speech => this.store(speech)));
  }

  private async store(speech: Speech): Promise<void> {
    try {
      await storeSpeech(this.services, speech);
    } catch (error) {
      if (this.services.clock.now() - speech.startedAt < GIVE_UP_AFTER_MS) {
        this.unstored.push(speech);
      }
      throw error;
    }
  }
}
