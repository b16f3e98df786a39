import {useSession} from '../../../contexts/SessionContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppSelector} from '../../../redux/hooks';
import {selectPlaybackOf} from '../../../redux/mediaSlice';
import {type MediaMessage, type MessageFile, useMessageFile} from './useMessageFile';

export interface ShownTrack {
  file: MessageFile;
  isPlaying: boolean;
  /** Null until it has been started. */
  positionMs: number | null;
  /** 0 until it is known. */
  durationMs: number;
  play(fromMs?: number): void;
  pause(): void;
}

/** A voice note or an audio file. Playing downloads it first if need be. */
export function useTrack(message: MediaMessage): ShownTrack {
  const {player} = useSession().media;
  const attempt = useAttempt();
  const file = useMessageFile(message);
  const playback = useAppSelector(state => selectPlaybackOf(state, message.id));
  const durationMs = playback?.durationMs ?? message.payload.durationMs ?? 0;

  async function play(fromMs?: number): Promise<void> {
    const uri = await file.fetch();
    if (uri) {
      await player.play({messageId: message.id, uri, durationMs}, fromMs);
    }
  }

  return {
    file,
    isPlaying: playback?.isPlaying ?? false,
    positionMs: playback?.positionMs ?? null,
    durationMs,
    play: fromMs => void attempt(play(fromMs)),
    pause: () => player.pause(),
  };
}
