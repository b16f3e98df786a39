import {randomUUID} from 'node:crypto';
import {createElement} from 'react';
import {View} from 'react-native';

import type {
  Files,
  KeptPath,
  MediaDevice,
  PickedFile,
  PictureSize,
  Sound,
  SoundListener,
  Transfer,
} from '../../src/device/media/types';

interface FakeFile {
  /** A video's tags are its words that start with #. */
  text: string;
  /** For a file too large to spell out. */
  sizeBytes?: number;
  durationMs?: number;
}

const keptUri = (path: KeptPath) => `kept:/${path}`;
const blanked = (text: string) => '_'.repeat(text.length);

/** A disk of short texts. Transfers go to the real server. */
class FakeFiles implements Files {
  readonly disk = new Map<string, FakeFile>();
  readonly opened: string[] = [];
  readonly shared: string[] = [];
  /** Runs halfway through each transfer. It can hold the transfer up, or break it by rejecting. */
  midway: () => Promise<unknown> = async () => {};

  add(file: FakeFile): string {
    const uri = `working:/${randomUUID()}`;
    this.disk.set(uri, file);
    return uri;
  }

  read = (uri: string) => this.disk.get(uri)!.text;
  sizeOf = async (uri: string) =>
    this.disk.get(uri)!.sizeBytes ?? Buffer.byteLength(this.read(uri));
  find = (path: KeptPath) => (this.disk.has(keptUri(path)) ? keptUri(path) : null);
  discard = (uri: string) => void this.disk.delete(uri);
  open = async (uri: string) => void this.opened.push(this.read(uri));
  share = async (uri: string) => void this.shared.push(this.read(uri));

  async keep(uri: string, path: KeptPath) {
    this.disk.set(keptUri(path), {...this.disk.get(uri)!});
    return keptUri(path);
  }

  removeFolder(folder: string): void {
    [...this.disk.keys()]
      .filter(uri => uri.startsWith(keptUri(`${folder}/`)))
      .forEach(this.discard);
  }

  async upload(uri: string, url: string, transfer: Transfer) {
    await this.getHalfway(transfer);
    return fetch(url, {method: 'PUT', body: this.read(uri)});
  }

  async download(url: string, path: KeptPath, transfer: Transfer) {
    await this.getHalfway(transfer);
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`response has status: ${response.status}`);
    }
    this.disk.set(keptUri(path), {text: await response.text()});
    return keptUri(path);
  }

  private getHalfway({signal, onProgress}: Transfer): Promise<unknown> {
    onProgress?.(0.5);
    return new Promise((resolve, reject) => {
      const abort = () => reject(new Error('The operation was aborted.'));
      signal?.addEventListener('abort', abort);
      if (signal?.aborted) {
        abort();
      }
      this.midway().then(resolve, reject);
    });
  }
}

class FakeSound implements Sound {
  state: 'paused' | 'playing' | 'closed' = 'paused';
  positionMs = 0;

  constructor(
    readonly text: string,
    readonly listener: SoundListener,
  ) {}

  play = () => void (this.state = 'playing');
  pause = () => void (this.state = 'paused');
  close = () => void (this.state = 'closed');
  seek = async (positionMs: number) => void (this.positionMs = positionMs);
}

class FakeSounds {
  readonly opened: FakeSound[] = [];
  isRecording = false;

  constructor(private readonly files: FakeFiles) {}

  async record() {
    this.isRecording = true;
    const stop = async () => {
      this.isRecording = false;
      return {uri: this.files.add({text: 'speech'}), fileName: 'Voice note.m4a', mime: 'audio/mp4'};
    };
    return {decibels: () => -20, stop};
  }

  async open(uri: string, listener: SoundListener) {
    const sound = new FakeSound(this.files.read(uri), listener);
    this.opened.push(sound);
    return sound;
  }
}

export function createFakeMedia() {
  const files = new FakeFiles();
  const chosen: PickedFile[] = [];
  const pick = async () => chosen.splice(0);
  const shrink = async (uri: string, {maxSide}: PictureSize) => ({
    uri: files.add({text: `${files.read(uri)} at ${maxSide}`}),
    width: maxSide,
    height: maxSide / 2,
  });
  const device = {
    files,
    pickers: {library: pick, camera: pick, portrait: pick, files: pick},
    pictures: {shrink},
    sounds: new FakeSounds(files),
    videos: {
      durationMsOf: async uri => files.disk.get(uri)!.durationMs ?? 0,
      posterOf: shrink,
      removeTags: uri =>
        void (files.disk.get(uri)!.text = files.read(uri).replace(/#\S+/g, blanked)),
      Player: ({uri, mustPause}) =>
        createElement(View, {
          'aria-label': `${mustPause ? 'Paused' : 'Playing'} ${files.read(uri)}`,
        }),
    },
    eraseAll: async () => files.disk.clear(),
  } satisfies MediaDevice;

  return {
    ...device,
    /** Puts a file on the phone, as what the next picker answers with. */
    choose({fileName, mime, ...file}: Omit<PickedFile, 'uri'> & Partial<FakeFile>): PickedFile {
      const picked = {uri: files.add({text: fileName, ...file}), fileName, mime};
      chosen.push(picked);
      return picked;
    },
  };
}
