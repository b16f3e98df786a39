import {AppState, DeviceEventEmitter} from 'react-native';
import {AudioManager} from 'react-native-audio-api';

interface SystemListener {
  onAudioLost(): void;
  onAudioAvailable(): void;
  onHeadsetUnplugged(): void;
}

export function watchSystem(listener: SystemListener): void {
  // Android lends our focus to a cellular call, and does say when it is back.
  let isFocusOnLoan = false;

  // iOS only.
  AudioManager.addSystemEventListener('interruption', ({type}) =>
    type === 'began' ? listener.onAudioLost() : listener.onAudioAvailable(),
  );
  // Otherwise, neither system promises to say that an interruption is over.
  AppState.addEventListener('change', state => {
    if (state === 'active' && !isFocusOnLoan) {
      listener.onAudioAvailable();
    }
  });

  // iOS only.
  AudioManager.addSystemEventListener('routeChange', ({reason}) => {
    if (reason === 'OldDeviceUnavailable') {
      listener.onHeadsetUnplugged();
    }
  });

  // Android only, from InCallManager.
  DeviceEventEmitter.addListener('NoisyAudio', listener.onHeadsetUnplugged);
  DeviceEventEmitter.addListener('onAudioFocusChange', ({eventText}: {eventText: string}) => {
    isFocusOnLoan = eventText === 'AUDIOFOCUS_LOSS_TRANSIENT';
    if (eventText === 'AUDIOFOCUS_GAIN') {
      listener.onAudioAvailable();
    } else if (eventText === 'AUDIOFOCUS_LOSS' || isFocusOnLoan) {
      listener.onAudioLost();
    }
  });
}
