import type {MediaKind} from '@earshot/protocol';

import {draftsOf} from '../src/media/drafts';
import {sendDraft} from '../src/media/sendDraft';
import type {ChatMessageOf, LocalState} from '../src/messenger/types';
import {selectChat} from '../src/redux/chatsSlice';
import type {FileState} from '../src/redux/mediaSlice';
import type {Phone} from './phone';

type TestFile = Parameters<Phone['services']['media']['choose']>[0];

export const PHOTO = {fileName: 'IMG_1.HEIC', mime: 'image/heic', text: 'a door'};
export const VIDEO = {fileName: 'Lift.mp4', mime: 'video/mp4', text: 'a lift', durationMs: 24_000};
export const PLAN = {fileName: 'Lift plan.pdf', mime: 'application/pdf', text: 'the plan'};

export async function lastMessageOnce(phone: Phone, chatId: string, localState: LocalState) {
  const last = () => selectChat(phone.state, chatId)?.lastMessage;
  await phone.until(() => last()?.kind !== 'text' && last()?.localState === localState);
  return last() as ChatMessageOf<MediaKind>;
}

export async function queueFile(phone: Phone, chatId: string, file: TestFile): Promise<void> {
  const device = phone.services.media;
  device.choose(file);
  for (const draft of await draftsOf(device, await device.pickers.files())) {
    await sendDraft(phone.session, chatId, draft);
  }
}

export function untilAFileIs(phone: Phone, phase: FileState['phase']): Promise<void> {
  return phone.until(state => Object.values(state.media.files).some(file => file.phase === phase));
}

/** Holds the next transfer halfway. Resolves when it is there, with the function that lets it go on. */
export function holdNextTransfer(phone: Phone): Promise<() => void> {
  const {files} = phone.services.media;
  return new Promise(onHeld => {
    jest.spyOn(files, 'midway').mockImplementationOnce(() => new Promise<void>(onHeld));
  });
}

export function filesOn(phone: Phone): string[] {
  return [...phone.services.media.files.disk.values()].map(file => file.text);
}
