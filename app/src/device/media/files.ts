import {Directory, File, Paths} from 'expo-file-system';
import {startActivityAsync} from 'expo-intent-launcher';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import type {Files, KeptPath} from './types';

const MEDIA_FOLDER = 'media';
/** Where the Expo modules put their working copies, inside the cache. */
const WORKING_FOLDERS = ['Audio', 'DocumentPicker', 'ExpoAudio', 'ImageManipulator', 'ImagePicker'];
const GRANT_READ_URI_PERMISSION = 1;

/** What was sent from this phone, then what was downloaded. */
const roots = (): Directory[] => [Paths.document, Paths.cache];

function remove(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function newFile(root: Directory, path: KeptPath): File {
  const file = new File(root, MEDIA_FOLDER, ...path.split('/'));
  file.parentDirectory.create({intermediates: true, idempotent: true});
  return file;
}

export async function eraseAll(): Promise<void> {
  roots().forEach(root => remove(new Directory(root, MEDIA_FOLDER)));
  WORKING_FOLDERS.forEach(folder => remove(new Directory(Paths.cache, folder)));
}

export const files: Files = {
  sizeOf: async uri => new File(uri).size,
  find(path) {
    const places = roots().map(root => new File(root, MEDIA_FOLDER, ...path.split('/')));
    return places.find(file => file.exists)?.uri ?? null;
  },
  async keep(uri, path) {
    const kept = newFile(Paths.document, path);
    await new File(uri).copy(kept);
    return kept.uri;
  },
  removeFolder: folder =>
    roots().forEach(root => remove(new Directory(root, MEDIA_FOLDER, folder))),
  discard(uri) {
    if (WORKING_FOLDERS.some(folder => uri.startsWith(new Directory(Paths.cache, folder).uri))) {
      remove(new File(uri));
    }
  },
  upload: (uri, url, {signal, onProgress}) =>
    new File(uri).upload(url, {
      httpMethod: 'PUT',
      signal,
      onProgress: ({bytesSent, totalBytes}) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
    }),
  async download(url, path, {signal, onProgress}) {
    // Android writes as it receives, so the file gets its real name only once it is whole.
    const whole = newFile(Paths.cache, path);
    const partial = new File(whole.parentDirectory, '.partial');
    await File.downloadFileAsync(url, partial, {
      idempotent: true,
      signal,
      onProgress: ({bytesWritten, totalBytes}) =>
        onProgress?.(bytesWritten / Math.max(totalBytes, 1)),
    });
    await partial.move(whole, {overwrite: true});
    return whole.uri;
  },
  async open(uri, mime) {
    // On iOS the share sheet is also the way to open a file in another app.
    if (Platform.OS === 'ios') {
      return files.share(uri, mime);
    }
    const intent = {data: new File(uri).contentUri, type: mime, flags: GRANT_READ_URI_PERMISSION};
    // With no app that shows this type, the file can still be saved or passed on.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() =>
      files.share(uri, mime),
    );
  },
  share: (uri, mimeType) => shareAsync(uri, {mimeType}),
};
