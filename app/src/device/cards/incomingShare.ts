import {File} from 'expo-file-system';
import {
  type SharePayload,
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import {Platform} from 'react-native';

import {UNKNOWN_MIME} from '@earshot/protocol';

import type {PickedFile} from '../media/types';
import type {IncomingShare} from './types';

/** An Android app may name a whole family of types, such as `image/*`. */
function exactMime(mime?: string | null): string {
  return mime && !mime.includes('*') ? mime : UNKNOWN_MIME;
}

function isAndroidFile({value}: SharePayload): boolean {
  return value.startsWith('content://');
}

/** Android calls a CSV file text too. */
function isWords(payload: SharePayload): boolean {
  return ['text', 'url'].includes(payload.shareType) && !isAndroidFile(payload);
}

/** The share extension has copied each under its own name. */
function filesOnIos(payloads: SharePayload[]): PickedFile[] {
  return payloads
    .filter(payload => !isWords(payload))
    .map(({value, mimeType}) => ({
      uri: value,
      fileName: decodeURIComponent(value.slice(value.lastIndexOf('/') + 1)),
      mime: exactMime(mimeType),
    }));
}

/** Resolving copies files into the cache. It would also fetch a link, so it is kept for files. */
async function filesOnAndroid(payloads: SharePayload[]): Promise<PickedFile[]> {
  const resolved = payloads.some(isAndroidFile) ? await getResolvedSharedPayloadsAsync() : [];
  return resolved.filter(isAndroidFile).flatMap(({contentUri, originalName, contentMimeType}) => {
    // Java writes `file:/data/…`, with one slash.
    const uri = contentUri?.replace(/^file:\/+/, 'file:///');
    return uri ? {uri, fileName: originalName ?? '', mime: exactMime(contentMimeType)} : [];
  });
}

export const incomingShare: IncomingShare = {
  waitingKey() {
    const values = getSharedPayloads().map(payload => payload.value);
    return values.length > 0 ? JSON.stringify(values) : null;
  },

  async read() {
    const payloads = getSharedPayloads();
    const files = Platform.OS === 'ios' ? filesOnIos(payloads) : await filesOnAndroid(payloads);
    // Android lists a file that it failed to copy, and iOS one that it has since cleared.
    if (!files.every(({uri}) => new File(uri).exists)) {
      throw new Error('A shared file is missing');
    }
    return {
      text: payloads
        .filter(isWords)
        .map(payload => payload.value)
        .join('\n'),
      files,
    };
  },

  clear: clearSharedPayloads,
};
