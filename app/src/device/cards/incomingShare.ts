import {
  type SharePayload,
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import {Platform} from 'react-native';

import type {PickedFile} from '../media/types';
import type {IncomingShare} from './types';

const UNKNOWN_MIME = 'application/octet-stream';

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
      mime: mimeType ?? UNKNOWN_MIME,
    }));
}

/** Resolving copies files into the cache. It would also fetch a link, so it is kept for files. */
async function filesOnAndroid(payloads: SharePayload[]): Promise<PickedFile[]> {
  const resolved = payloads.some(isAndroidFile) ? await getResolvedSharedPayloadsAsync() : [];
  return resolved.filter(isAndroidFile).flatMap(({contentUri, originalName, contentMimeType}) => {
    // Java writes `file:/data/…`, with one slash.
    const uri = contentUri?.replace(/^file:\/+/, 'file:///');
    return uri ? {uri, fileName: originalName ?? '', mime: contentMimeType ?? UNKNOWN_MIME} : [];
  });
}

export const incomingShare: IncomingShare = {
  waitingKey: () =>
    getSharedPayloads()
      .map(payload => payload.value)
      .join() || null,

  async read() {
    const payloads = getSharedPayloads();
    return {
      text: payloads
        .filter(isWords)
        .map(payload => payload.value)
        .join('\n'),
      files: Platform.OS === 'ios' ? filesOnIos(payloads) : await filesOnAndroid(payloads),
    };
  },

  clear: clearSharedPayloads,
};
