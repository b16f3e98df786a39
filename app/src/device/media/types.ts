import type {ComponentType} from 'react';

/** A file that a picker, the recorder or another app has handed over. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
}

/** Each answers with no files if the person backs out. */
export interface Pickers {
  library(limit: number): Promise<PickedFile[]>;
  camera(kind: 'photo' | 'video'): Promise<PickedFile[]>;
  /** One photo, cropped to a square. */
  portrait(source: 'camera' | 'library'): Promise<PickedFile[]>;
  files(mimePattern: string): Promise<PickedFile[]>;
}

/** Where the app keeps a file: the folder of its message or profile photo, then the path inside. */
export type KeptPath = `${string}/${string}`;

export interface Transfer {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(progress: number): void;
}

/** Files move by their URI, so their content never enters JavaScript's memory. */
export interface Files {
  sizeOf(uri: string): Promise<number>;
  /** Returns the file's URI, if all of it is on the phone. */
  find(path: KeptPath): string | null;
  /** Makes a copy that the system never clears, and returns its URI. */
  keep(uri: string, path: KeptPath): Promise<string>;
  removeFolder(folder: string): void;
  /** Removes a picker's or the recorder's working copy. A file that is not ours is left alone. */
  discard(uri: string): void;
  /** Rejects only if no answer came. */
  upload(uri: string, url: string, transfer: Transfer): Promise<{status: number}>;
  /** Returns the file's URI. The system may clear it to make room. */
  download(url: string, path: KeptPath, transfer: Transfer): Promise<string>;
  open(uri: string, mime: string): Promise<void>;
  share(uri: string, mime: string): Promise<void>;
}

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface PictureSize {
  /** The longer side, in pixels. A smaller picture is not enlarged. */
  maxSide: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Pictures {
  /** Makes a new JPEG that is upright and has none of the original's tags. */
  shrink(uri: string, size: PictureSize): Promise<Picture>;
}

export interface VideoPlayerProps {
  uri: string;
  /** The video pauses when this turns true, and waits to be started again. */
  mustPause: boolean;
  onError(): void;
}

export interface Videos {
  durationMsOf(uri: string): Promise<number>;
  posterOf(uri: string, size: PictureSize): Promise<Picture>;
  /** Blanks the place and the other tags of an MP4 or QuickTime file, in the file itself. */
  removeTags(uri: string): void;
  /** Fills its parent and starts at once, with the system's controls. Needs a `playback` claim. */
  Player: ComponentType<VideoPlayerProps>;
}

export interface Recording {
  /** The present loudness, where 0 is the loudest possible. */
  decibels(): number;
  stop(): Promise<PickedFile>;
}

export interface SoundListener {
  onProgress(positionMs: number, durationMs: number): void;
  onEnded(): void;
  onError(): void;
}

export interface Sound {
  play(): void;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  close(): void;
}

export interface Sounds {
  /** Needs a `talk` claim. */
  record(): Promise<Recording>;
  /** Needs a `playback` claim. */
  open(uri: string, listener: SoundListener): Promise<Sound>;
}

export interface MediaDevice {
  files: Files;
  pickers: Pickers;
  pictures: Pictures;
  sounds: Sounds;
  videos: Videos;
  /** Removes every file that the app has picked, recorded, kept or downloaded. */
  eraseAll(): Promise<void>;
}
