import type {CallOutcome} from './callMachine';

export const OUTCOME_WORDS: Record<CallOutcome, {title: string; advice?: string}> = {
  hungUp: {title: 'Call ended'},
  declined: {title: 'Call declined', advice: 'They can’t talk right now.'},
  busy: {title: 'Busy', advice: 'They are on another call.'},
  noAnswer: {title: 'No answer', advice: 'They will see that you called.'},
  connectionLost: {title: 'Connection lost', advice: 'One of you ran out of signal.'},
  offline: {title: 'No connection', advice: 'Calls need Wi-Fi or mobile data.'},
  unavailable: {title: 'Unavailable', advice: 'They can no longer be reached on Earshot.'},
  onAnotherPhone: {title: 'Already on a call', advice: 'End the call on your other phone first.'},
  microphoneFailed: {title: 'Microphone unavailable', advice: 'Another app may be using it.'},
  failed: {title: 'Call failed', advice: 'Try again in a moment.'},
};
