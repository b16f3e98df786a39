import {
  FILE_TOO_LARGE,
  MAX_ATTACHMENT_BYTES,
  type MediaDetails,
  type MediaKind,
  RECORDING_TOO_LONG,
  isTooLong,
} from '@earshot/protocol';

import {Refused} from '../apis/failure';
import type {MediaDevice, PickedFile, PictureSize} from '../device/media/types';

/** Enough to read a label or a serial number, in a few hundred kilobytes. */
const PHOTO_SIZE: PictureSize = {maxSide: 2048, quality: 0.8};
const THUMBNAIL_SIZE: PictureSize = {maxSide: 512, quality: 0.6};
const UNREADABLE_PHOTO = {
  code: 'unreadable',
  message: 'This photo could not be read. You can send it as a document.',
};

/** A file that is within the limits and has not been sent yet. */
export interface Draft {
  kind: MediaKind;
  file: PickedFile;
  details: MediaDetails;
  thumbnailUri?: string;
}

/** Other pictures, such as a GIF or an SVG, would not survive being made a JPEG. */
function kindOf({mime}: PickedFile): MediaKind {
  if (/^image\/(jpeg|png|webp|heic|heif|avif)$/.test(mime)) {
    return 'image';
  }
  if (mime.startsWith('video/')) {
    return 'video';
  }
  return mime.startsWith('audio/') ? 'audio' : 'document';
}

async function draftVideo({videos}: MediaDevice, file: PickedFile): Promise<Draft> {
  // A video that this phone cannot decode may still play on a colleague's.
  const durationMs = Math.round(await videos.durationMsOf(file.uri).catch(() => 0)) || undefined;
  if (isTooLong('video', {durationMs})) {
    throw new Refused(RECORDING_TOO_LONG);
  }
  const poster = await videos.posterOf(file.uri, THUMBNAIL_SIZE).catch(() => null);
  const details = {durationMs, width: poster?.width, height: poster?.height};
  return {kind: 'video', file, details, thumbnailUri: poster?.uri};
}

async function draftOf(device: MediaDevice, file: PickedFile, kind = kindOf(file)): Promise<Draft> {
  if ((await device.files.sizeOf(file.uri)) > MAX_ATTACHMENT_BYTES) {
    throw new Refused(FILE_TOO_LARGE);
  }
  return kind === 'video' ? draftVideo(device, file) : {kind, file, details: {}};
}

/** Refuses them all if one is past a limit. Without `kind`, each file's type decides its kind. */
export async function draftsOf(
  device: MediaDevice,
  files: PickedFile[],
  kind?: MediaKind,
): Promise<Draft[]> {
  const drafts: Draft[] = [];
  try {
    for (const file of files) {
      drafts.push(await draftOf(device, file, kind));
    }
    return drafts;
  } catch (error) {
    drafts.forEach(draft => discardDraft(device, draft));
    files.forEach(({uri}) => device.files.discard(uri));
    throw error;
  }
}

/** The original, with its size and the place where it was taken, never leaves the phone. */
export async function shrinkPhoto({pictures}: MediaDevice, {file}: Draft): Promise<Draft> {
  const {uri, width, height} = await pictures.shrink(file.uri, PHOTO_SIZE).catch(() => {
    throw new Refused(UNREADABLE_PHOTO);
  });
  const thumbnail = await pictures.shrink(uri, THUMBNAIL_SIZE);
  const fileName = `${file.fileName.replace(/\.\w+$/, '')}.jpg`;
  return {
    kind: 'image',
    file: {uri, fileName, mime: 'image/jpeg'},
    details: {width, height},
    thumbnailUri: thumbnail.uri,
  };
}

export function discardDraft({files}: MediaDevice, {file, thumbnailUri}: Draft): void {
  files.discard(file.uri);
  if (thumbnailUri) {
    files.discard(thumbnailUri);
  }
}
