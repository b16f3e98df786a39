import type {FileFacts} from '@earshot/protocol';

import type {KeptPath} from '../device/media/types';

/** A character takes up to four of the 255 bytes that a phone allows in a name. */
const MAX_NAME_CHARACTERS = 60;
const KEPT_END_CHARACTERS = 15;

export type FilePart = 'content' | 'thumbnail';

/** One file of a message or a profile, wherever it is just now. */
export interface MediaFile {
  /** Names it in the store. */
  key: string;
  path: KeptPath;
  part: FilePart;
  /** Null until it has been sent. */
  attachmentId: string | null;
}

interface Carrier {
  id: string;
  attachmentId?: string | null;
}

export const fileKey = (folder: string, part: FilePart): string => `${folder}/${part}`;

/** The name that other apps see. It keeps its extension, which is how they tell the type. */
export function nameOnDisk(fileName: string): string {
  const characters = [...fileName.replace(/^\.|["#%*/:<>?[\\\]^`{|}]/g, '_')];
  const excess = Math.max(characters.length - MAX_NAME_CHARACTERS, 0);
  characters.splice(MAX_NAME_CHARACTERS - KEPT_END_CHARACTERS, excess);
  return characters.join('');
}

function fileOf({id, attachmentId = null}: Carrier, part: FilePart, name: string): MediaFile {
  return {key: fileKey(id, part), path: `${id}/${part}/${nameOnDisk(name)}`, part, attachmentId};
}

export function contentOf(message: Carrier & {payload: FileFacts}): MediaFile {
  return fileOf(message, 'content', message.payload.fileName);
}

export function thumbnailOf(message: Carrier): MediaFile {
  return fileOf(message, 'thumbnail', 'thumbnail.jpg');
}

export function profilePhotoOf(photoKey: string): MediaFile {
  return fileOf({id: `profile-${photoKey}`, attachmentId: photoKey}, 'content', 'photo.jpg');
}
