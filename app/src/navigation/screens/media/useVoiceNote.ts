import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {SECOND_MS} from '@earshot/protocol';

import {Refused} from '../../../apis/failure';
import {useSession} from '../../../contexts/SessionContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {sendDraft} from '../../../media/sendDraft';
import {VoiceNote, type VoiceNoteProgress} from '../../../media/voiceNote';
import {ensurePermission} from '../../../permissions/ensurePermission';

const SHORTEST_NOTE_MS = SECOND_MS;
const TOO_SHORT = {code: 'too_short', message: 'Too short to send. Hold to record.'};
const NO_MICROPHONE = {code: 'no_microphone', message: 'The microphone could not be opened'};

interface VoiceNoteControls {
  /** Null while there is no recording. */
  progress: VoiceNoteProgress | null;
  start(): void;
  send(): void;
  cancel(): void;
}

export function useVoiceNote(conversationId: string): VoiceNoteControls {
  const session = useSession();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const activeNote = useRef<VoiceNote | null>(null);
  const [progress, setProgress] = useState<VoiceNoteProgress | null>(null);
  useEffect(() => () => void activeNote.current?.discard(), []);
  // Under another screen the microphone would be open unseen, and would keep every channel quiet.
  useEffect(() => navigation.addListener('blur', () => activeNote.current?.cutOff()), [navigation]);

  function takeNote(): VoiceNote | null {
    const note = activeNote.current;
    activeNote.current = null;
    setProgress(null);
    return note;
  }

  async function start(): Promise<void> {
    if (!(await ensurePermission(session, 'microphone')) || !navigation.isFocused()) {
      return;
    }
    activeNote.current ??= new VoiceNote(session, next => {
      if (activeNote.current) {
        setProgress(next);
      }
    });
    // Typing would replace the button, and the recording with it.
    Keyboard.dismiss();
    session.services.haptics.play('tap');
    await activeNote.current.started.catch(async () => {
      await takeNote()?.discard();
      throw new Refused(NO_MICROPHONE);
    });
  }

  async function send(note: VoiceNote): Promise<void> {
    if (note.elapsedMs < SHORTEST_NOTE_MS) {
      await note.discard();
      throw new Refused(TOO_SHORT);
    }
    await sendDraft(session, conversationId, await note.stop());
  }

  return {
    progress,
    start: () => attempt(start()),
    send() {
      const note = takeNote();
      if (note) {
        attempt(send(note));
      }
    },
    cancel() {
      session.services.haptics.play('warning');
      void takeNote()?.discard();
    },
  };
}
