import {readFile} from 'node:fs/promises';
import {Readable} from 'node:stream';

import type {MediaDetails, MediaKind} from '@earshot/protocol';
import {createAttachment} from '@earshot/server/src/attachments/createAttachment';
import {receiveFile} from '@earshot/server/src/attachments/receiveFile';
import type {Caller} from '@earshot/server/src/auth/caller';
import type {Services} from '@earshot/server/src/services';

import {projectPath} from '../projectPath';
import type {DemoCrew} from './company';
import {DRAWING_SIZE, damagedDoor, jpegOf, quay} from './drawings';
import {at, chatBetween, chatNamed, post} from './post';

const THUMBNAIL_WIDTH = 512;
const VOICE_NOTE_WAVEFORM = [
  64, 63, 49, 98, 56, 53, 67, 90, 48, 0, 59, 43, 67, 61, 84, 53, 38, 66, 30, 55, 60, 100, 56, 73,
  69, 81, 61, 93, 80, 57, 28, 0,
];

interface DemoFile {
  kind: MediaKind;
  fileName: string;
  mime: string;
  content: Buffer;
  thumbnail?: Buffer;
  payload?: MediaDetails;
  body?: string;
}

const samplePath = (name: string): string => projectPath('dev/src/demo/samples', name);

async function share(
  services: Services,
  sender: Caller,
  conversationId: string,
  file: DemoFile,
): Promise<void> {
  const {kind, fileName, mime, payload, body} = file;
  const id = await createAttachment(services, sender, {fileName, mime, size: file.content.length});
  for (const part of ['thumbnail', 'content'] as const) {
    const bytes = file[part];
    if (bytes) {
      const upload = {content: Readable.from(bytes), lengthBytes: bytes.length};
      await receiveFile(services, {id, part}, upload);
    }
  }
  await post(services, sender, conversationId, {kind, body, payload, attachmentId: id});
}

export async function seedMedia(services: Services, crew: DemoCrew): Promise<void> {
  const {ana, lena, marek, omar} = crew;
  const withAna = (other: Caller): Promise<string> =>
    chatBetween(at(services, '09:00', 7), ana, other);
  const voiceNote: DemoFile = {
    kind: 'voice_note',
    fileName: 'Voice note.m4a',
    mime: 'audio/mp4',
    content: await readFile(samplePath('voice-note.m4a')),
    payload: {durationMs: 8130, waveform: VOICE_NOTE_WAVEFORM},
  };

  const dayShift = await chatNamed(services, lena, 'Quay 4 day shift');
  await share(at(services, '09:31'), lena, dayShift, voiceNote);
  await share(at(services, '10:30', 4), omar, await withAna(omar), {
    kind: 'document',
    fileName: 'Lift plan.pdf',
    mime: 'application/pdf',
    content: await readFile(samplePath('lift-plan.pdf')),
  });
  await share(at(services, '11:00', 3), lena, await chatNamed(services, lena, 'All staff'), {
    kind: 'audio',
    fileName: 'Evacuation alarm.m4a',
    mime: 'audio/mp4',
    content: await readFile(samplePath('alarm.m4a')),
    payload: {durationMs: 5000},
    body: 'If you hear this, go to your muster point.',
  });
  await share(at(services, '12:14', 1), ana, await withAna(marek), {
    kind: 'image',
    fileName: 'Door.jpg',
    mime: 'image/jpeg',
    content: await jpegOf(damagedDoor()),
    thumbnail: await jpegOf(damagedDoor(), THUMBNAIL_WIDTH),
    payload: DRAWING_SIZE,
    body: 'This one came off with a torn door. Does it still hang level?',
  });
  await share(at(services, '12:22', 1), marek, await withAna(marek), {
    kind: 'video',
    fileName: 'Test lift.mp4',
    mime: 'video/mp4',
    content: await readFile(samplePath('test-lift.mp4')),
    thumbnail: await jpegOf(quay(400), THUMBNAIL_WIDTH),
    payload: {...DRAWING_SIZE, durationMs: 6000},
    body: 'Level all the way up.',
  });
}
