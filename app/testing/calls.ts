import {FRAME_MS, FRAME_SAMPLES} from '@earshot/protocol';

import type {Call} from '../src/calls/callMachine';
import {selectCall} from '../src/redux/callSlice';
import {levelOf} from '../src/voice/samples';
import {type Phone, phoneOf} from './phone';
import {workplaceOf} from './realServer';

export const callOn = (phone: Phone) => selectCall(phone.state);

export function reaches(phone: Phone, phase: Call['phase']) {
  return phone.until(state => selectCall(state).phase === phase);
}

/** Waits until the server has relayed what this phone has sent, and its answers are here. */
export function roundTrip({session: {socket}}: Phone) {
  return new Promise<void>(resolve => {
    const cancel = socket.on('session.pulse', () => {
      cancel();
      resolve();
    });
    socket.send('session.ping', {});
  });
}

export function speak(phone: Phone, ms: number) {
  const hum = new Float32Array((ms / FRAME_MS) * FRAME_SAMPLES).map(
    (_, index) => Math.sin(index / 9) / 2,
  );
  phone.services.audio.microphone.speak(hum);
}

export async function hears(listener: Phone, speaker: Phone) {
  speak(speaker, 200);
  await roundTrip(speaker);
  await roundTrip(listener);
  return levelOf(listener.services.audio.speaker.play(200)) > 0;
}

export async function anaAndBen() {
  const workplace = await workplaceOf(3);
  const [ana, ben] = await Promise.all(
    workplace.people.slice(0, 2).map(person => phoneOf(workplace, person)),
  );
  return {workplace, ana, ben};
}

export async function anaRingingBen() {
  const scene = await anaAndBen();
  await scene.ana.session.calls.place(scene.ben.session.employeeId);
  await Promise.all([reaches(scene.ana, 'ringing'), reaches(scene.ben, 'incoming')]);
  return scene;
}

export async function anaTalkingToBen() {
  const scene = await anaRingingBen();
  await scene.ben.session.calls.accept();
  await Promise.all([reaches(scene.ana, 'connected'), reaches(scene.ben, 'connected')]);
  return scene;
}
