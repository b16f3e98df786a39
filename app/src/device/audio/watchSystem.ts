import {AppState, DeviceEventEmitter} from 'react-native';
import {AudioManager} from 'react-native-audio-api';

interface SystemListener {
  onAudioLost(): void;
  onAudioAvailable(): void;
  onHeadsetUnplugged(): void;
}

export function watchSystem(listener: SystemListener): void {
  AudioManager.addSystemEventListener('interruption', ({type}) =>
    type === 'began' ? listener.onAudioLost() : listener.onAudioAvailable(),
  );
  // Neither system promises to say that an interruption is over.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener.onAudioAvailable();
    }
  });

  // iOS only.
  AudioManager.addSystemEventListener('routeChange', ({reason}) => {
    if (reason === 'OldDeviceUnavailable') {
      listener.onHeadsetUnplugged();
    }
  });

  // Android only, from InCallManager during a call.
  DeviceEventEmitter.addListener('NoisyAudio', listener.onHeadsetUnplugged);
  DeviceEventEmitter.addListener('onAudioFocusChange', ({eventText}: {eventText: string}) => {
    if (eventText === 'AUDIOFOCUS_GAIN') {
      listener.onAudioAvailable();
    } else if (eventText === 'AUDIOFOCUS_LOSS' || eventText === 'AUDIOFOCUS_LOSS_TRANSIENT') {
      listener.onAudioLost();
    }
  });
}
