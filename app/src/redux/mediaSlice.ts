import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

export type FileState =
  | {phase: 'absent'}
  | {phase: 'moving'; progress: number}
  | {phase: 'failed'; reason: string}
  | {phase: 'downloaded'; uri: string}
  /** Its message was deleted. */
  | {phase: 'removed'};

export interface Playback {
  messageId: string;
  isPlaying: boolean;
  positionMs: number;
  /** 0 until it is known. */
  durationMs: number;
}

interface MediaState {
  /** Only the files that something has happened to since the app started. */
  files: Record<string, FileState>;
  playback: Playback | null;
  isRecording: boolean;
}

export const ABSENT: FileState = {phase: 'absent'};

const initialState: MediaState = {files: {}, playback: null, isRecording: false};

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    filesChanged(state, {payload}: PayloadAction<{keys: string[]; to: FileState}>) {
      payload.keys.forEach(key => (state.files[key] = payload.to));
    },
    playbackSwitched(state, action: PayloadAction<Playback | null>) {
      state.playback = action.payload;
    },
    playbackChanged(state, action: PayloadAction<Partial<Playback>>) {
      state.playback &&= {...state.playback, ...action.payload};
    },
    recordingChanged(state, action: PayloadAction<boolean>) {
      state.isRecording = action.payload;
    },
  },
  selectors: {
    selectIsRecordingVoiceNote: state => state.isRecording,
    selectFileState: (state, key: string): FileState => state.files[key] ?? ABSENT,
    selectPlaybackOf: (state, messageId: string) =>
      state.playback?.messageId === messageId ? state.playback : null,
  },
});

export const {filesChanged, playbackChanged, playbackSwitched, recordingChanged} =
  mediaSlice.actions;
export const {selectFileState, selectIsRecordingVoiceNote, selectPlaybackOf} = mediaSlice.selectors;
