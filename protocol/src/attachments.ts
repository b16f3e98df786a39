import {z} from 'zod';

import {idField, tidyLine} from './fields';
import {MAX_RECORDING_MS, SECOND_MS} from './limits';

export const MAX_THUMBNAIL_BYTES = 256 * 1024;
export const MAX_PROFILE_PHOTO_BYTES = 1024 * 1024;
export const WAVEFORM_BARS = 32;
const MAX_FILE_NAME_CHARACTERS = 255;

export const FILE_TOO_LARGE = {code: 'too_large', message: 'Files are limited to 100 MB'};
export const RECORDING_TOO_LONG = {
  code: 'too_long',
  message: 'Videos and voice notes are limited to 5 minutes',
};
export const UNKNOWN_MIME = 'application/octet-stream';

/** The kinds of message that carry a file. */
export const MEDIA_KINDS = ['image', 'video', 'audio', 'voice_note', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type AttachmentSource = 'device' | 'cloud_drive' | 'ecm';

/** What only the sender's phone knows about a file. */
export const mediaDetails = z.object({
  width: z.int().positive().optional(),
  height: z.int().positive().optional(),
  durationMs: z.int().nonnegative().optional(),
  /** Loudness over time, each bar from 0 to 100. */
  waveform: z.array(z.int().min(0).max(100)).max(WAVEFORM_BARS).optional(),
});
export type MediaDetails = z.infer<typeof mediaDetails>;

/** What the server knows about a file. It writes these over whatever the sender said. */
export interface FileFacts {
  fileName: string;
  mime: string;
  sizeBytes: number;
  hasThumbnail: boolean;
}

export type MediaPayload = FileFacts & MediaDetails;

/** A recorder that stops itself at the limit runs over by a fraction of a second. */
export function isTooLong(kind: MediaKind, {durationMs = 0}: MediaDetails): boolean {
  return (kind === 'video' || kind === 'voice_note') && durationMs >= MAX_RECORDING_MS + SECOND_MS;
}

/** Direction overrides are dropped because they can make "exe.pdf" of "fdp.exe". */
export function tidyFileName(fileName: string): string {
  return tidyLine(
    fileName.replace(/[\u202A-\u202E\u2066-\u2069]|\p{Cs}/gu, '').replace(/[/\\]/g, '_'),
  );
}

/** `POST /attachments` */
export const newAttachmentRequest = z.object({
  mime: z
    .string()
    .overwrite(mime => mime.replace(/;.*/s, '').trim().toLowerCase() || UNKNOWN_MIME)
    .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/, 'Give the type of the file, such as image/jpeg'),
  size: z.int('Give the size of the file in bytes').nonnegative('A size cannot be negative'),
  fileName: z
    .string()
    .overwrite(tidyFileName)
    .min(1, 'Give the name of the file')
    .max(
      MAX_FILE_NAME_CHARACTERS,
      `File names are limited to ${MAX_FILE_NAME_CHARACTERS} characters`,
    ),
});
export type NewAttachmentRequest = z.infer<typeof newAttachmentRequest>;

export interface NewAttachment {
  id: string;
  uploadUrl: string;
  /** Takes a small JPEG, if the sender has one. */
  thumbnailUploadUrl: string;
}

/** `GET /attachments/:id/url` */
export interface AttachmentUrls {
  url: string;
  thumbnailUrl: string | null;
}

/** `PUT /me/photo`. The attachment's id becomes the employee's `photoKey`. */
export const profilePhotoRequest = z.object({attachmentId: idField});
