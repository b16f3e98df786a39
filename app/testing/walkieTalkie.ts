import type {HeldFloor} from '@earshot/protocol';
import type * as Channels from '@earshot/server/src/channels/testing/channel';

import {selectChannel} from '../src/redux/channelsSlice';
import {selectTalk} from '../src/redux/talkSlice';
import {type Tone, playTone} from '../src/voice/tones';
import type {Talk} from '../src/walkieTalkie/talkMachine';
import {RELEASE_TAIL_MS} from '../src/walkieTalkie/transmitter';
import {roundTrip} from './calls';
import {createFakeAudio} from './fakes/audio';
import {type Phone, phoneOf} from './phone';
import {importOutsideJest, workplaceOf} from './realServer';
import {numberedFrame} from './speech';

export const TONE_MS = 700;

/** Ana has a whole phone. Ben and Cleo have bare sockets, which a test works by hand. */
export async function anaOnChannel({isListening = true} = {}) {
  const {Radio, addChannelOf} = await importOutsideJest<typeof Channels>(
    '@earshot/server/src/channels/testing/channel.ts',
  );
  const workplace = await workplaceOf(3);
  const {admin, people, server} = workplace;
  const ana = await phoneOf(workplace, people[0]);

  /** Waits until the server has dealt with what a phone has sent, and its answers have arrived. */
  async function settle(phone = ana) {
    await roundTrip(phone);
    await server.services.tasks.finished();
    await roundTrip(phone);
  }

  async function addChannel(name: string) {
    const {id: channelId} = await addChannelOf(admin, people, {name});
    await ana.until(state => selectChannel(state, channelId));
    ana.session.walkieTalkie.setListening(channelId, isListening);
    const [ben, cleo] = await Promise.all(
      people.slice(1).map(person => Radio.listening(person, channelId)),
    );
    await settle();
    return {channelId, ben, cleo};
  }

  return {workplace, ana, settle, addChannel, ...(await addChannel('Quay 4'))};
}

export function talkReaches(phone: Phone, phase: Talk['phase']) {
  return phone.until(state => selectTalk(state).phase === phase);
}

export function holdTalk(phone: Phone, channelId: string) {
  phone.session.walkieTalkie.press(channelId);
  return talkReaches(phone, 'speaking');
}

export function letGoOfTalk(phone: Phone) {
  phone.session.walkieTalkie.release();
  phone.services.clock.advance(RELEASE_TAIL_MS);
  return talkReaches(phone, 'stopped');
}

/** Sends frames that `framesIn` can name. */
export async function sendNumbered(
  radio: Channels.Radio,
  {streamId}: HeldFloor,
  numbers: number[],
) {
  numbers.forEach(number => radio.socket.sendFrame({...numberedFrame(number), streamId}));
  await radio.socket.settle();
}

export async function transmitNumbered(
  radio: Channels.Radio,
  numbers: number[],
  isEmergency = false,
) {
  const floor = await radio.takeFloor({isEmergency});
  await sendNumbered(radio, floor, numbers);
  radio.release();
  await radio.socket.settle();
  return floor;
}

/** Plays the speaker out, and returns whether what came from it was this tone and nothing else. */
export function sounds(phone: Phone, tone: Tone): boolean {
  const reference = createFakeAudio();
  playTone(reference, tone);
  const heard = phone.services.audio.speaker.play(TONE_MS);
  return reference.speaker.play(TONE_MS).every((sample, index) => sample === heard[index]);
}
