import {AppState, DeviceEventEmitter, Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';
import InCallManager from 'react-native-incall-manager';

import {createAudioDevice} from '.';

// The libraries are mocked: these tests show the order of our calls, not what a phone makes of them.
let mockCalls: string[] = [];
const mockStartRecorder = jest.fn();
const mockSystemListeners = new Map<string, (event: object) => void>();

jest.mock('react-native-audio-api', () => ({
  AudioContext: class {
    suspend = jest.fn();
    resume = jest.fn();
  },
  AudioRecorder: class {
    onError = jest.fn();
    clearOnError = jest.fn();
    onAudioReady = () => ({status: 'success'});
    clearOnAudioReady = jest.fn();
    start = mockStartRecorder;
    stop = async () => mockCalls.push('stop recorder');
  },
  AudioManager: {
    addSystemEventListener: (name: string, listener: () => void) =>
      mockSystemListeners.set(name, listener),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionOptions: () => mockCalls.push('set options'),
    setAudioSessionActivity: jest.fn(),
  },
}));

jest.mock('react-native-incall-manager', () => ({
  start: () => mockCalls.push('start call'),
  startRingtone: () => mockCalls.push('start ringtone'),
  stopRingtone: () => mockCalls.push('stop ringtone'),
  requestAudioFocus: jest.fn(),
  abandonAudioFocus: async () => mockCalls.push('abandon focus'),
  getIsWiredHeadsetPluggedIn: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

const listener = {onSamples: jest.fn(), onError: jest.fn()};
const settle = () => new Promise(resolve => setImmediate(resolve));

function answerFocusWith(answer: 'GRANTED' | 'FAILED') {
  jest.mocked(InCallManager.requestAudioFocus).mockResolvedValue(`AUDIOFOCUS_REQUEST_${answer}`);
}

beforeEach(() => {
  answerFocusWith('GRANTED');
  DeviceEventEmitter.removeAllListeners('onAudioFocusChange');
  mockCalls = [];
  mockStartRecorder.mockImplementation(async () => {
    mockCalls.push('start recorder');
    return {status: 'success'};
  });
});

it('answers a call by stopping the ringtone, setting the session and only then recording', async () => {
  const {session, microphone} = createAudioDevice();
  session.claim('ringing');

  session.claim('call');
  await microphone.open(listener);

  expect(mockCalls).toEqual([
    'start ringtone',
    'stop ringtone',
    'start call',
    'set options',
    'start recorder',
  ]);
});

it('starts a second recorder only after the first has stopped', async () => {
  const {microphone} = createAudioDevice();
  const first = await microphone.open(listener);
  const second = microphone.open(listener);
  await settle();

  await first.close();
  await second;

  expect(mockCalls).toEqual(['start recorder', 'stop recorder', 'start recorder']);
});

it('opens the microphone again after it failed to start', async () => {
  const {microphone} = createAudioDevice();
  mockStartRecorder.mockResolvedValueOnce({status: 'error', message: 'No input'});

  await expect(microphone.open(listener)).rejects.toThrow('No input');
  await expect(microphone.open(listener)).resolves.toHaveProperty('close');
});

it('leaves the loudspeaker for the default route, which may be a headset', async () => {
  const {session} = createAudioDevice();
  session.claim('call');

  session.setLoudspeaker(false);
  await settle();

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(null);
});

it('ends an interruption that the system never ended once the session is ours again', async () => {
  const {session} = createAudioDevice();
  const events: string[] = [];
  session.subscribe(event => events.push(event));
  mockSystemListeners.get('interruption')?.({type: 'began'});

  session.claim('playback');
  await settle();

  expect(events).toEqual(['interrupted', 'interruptionEnded']);
});

it('takes the audio back from another app when Talk is pressed', async () => {
  const {session} = createAudioDevice();
  const events: string[] = [];
  session.subscribe(event => events.push(event));
  session.claim('talk');
  mockSystemListeners.get('interruption')?.({type: 'began'});

  session.claim('talk');
  await settle();

  expect(events).toEqual(['interrupted', 'interruptionEnded']);
});

it('reports a refused session as an interruption', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.mocked(AudioManager.setAudioSessionActivity).mockRejectedValueOnce(new Error('Refused'));
  const {session} = createAudioDevice();
  const events: string[] = [];
  session.subscribe(event => events.push(event));

  session.claim('playback');
  await settle();

  expect(events).toEqual(['interrupted']);
});

describe('on Android', () => {
  let platform: jest.ReplaceProperty<typeof Platform.OS>;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  });

  afterEach(() => {
    platform.restore();
    jest.useRealTimers();
  });

  async function playDuringCellularCall() {
    answerFocusWith('FAILED');
    const {session} = createAudioDevice();
    const events: string[] = [];
    session.subscribe(event => events.push(event));
    const release = session.claim('playback');
    await settle();
    return {events, release};
  }

  it('playing during a cellular call is interrupted at once', async () => {
    const {events} = await playDuringCellularCall();

    expect(events).toEqual(['interrupted']);
  });

  it('the audio comes back within two seconds of a cellular call’s end', async () => {
    const {events} = await playDuringCellularCall();

    answerFocusWith('GRANTED');
    await jest.advanceTimersByTimeAsync(2000);

    expect(events).toEqual(['interrupted', 'interruptionEnded']);
  });

  it('a refused focus is not asked for again once nothing needs it', async () => {
    const {release} = await playDuringCellularCall();
    jest.mocked(InCallManager.requestAudioFocus).mockClear();

    release();
    await jest.advanceTimersByTimeAsync(2000);

    expect(InCallManager.requestAudioFocus).not.toHaveBeenCalled();
  });

  it('playback gives up its focus before a call takes its own', async () => {
    const {session} = createAudioDevice();
    session.claim('playback');

    session.claim('call');
    await settle();

    expect(mockCalls).toEqual(['set options', 'abandon focus', 'start call', 'set options']);
  });
});

describe('a call that has lost the audio', () => {
  async function callAfter(eventText: string) {
    const {session} = createAudioDevice();
    const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    const events: string[] = [];
    session.subscribe(event => events.push(event));
    session.claim('call');
    session.setLoudspeaker(true);
    DeviceEventEmitter.emit('onAudioFocusChange', {eventText});
    await settle();
    mockCalls = [];
    jest.mocked(InCallManager.setForceSpeakerphoneOn).mockClear();

    async function openApp() {
      onAppState('active');
      await settle();
    }
    return {events, openApp};
  }

  it('stays held when the app is opened during a cellular call', async () => {
    const {events, openApp} = await callAfter('AUDIOFOCUS_LOSS_TRANSIENT');

    await openApp();

    expect(events).toEqual(['interrupted']);
  });

  it('takes the focus back from a music player when the app is opened', async () => {
    const {openApp} = await callAfter('AUDIOFOCUS_LOSS');

    await openApp();

    expect(mockCalls).toEqual(['start call', 'set options']);
  });

  it('returns to the loudspeaker', async () => {
    const {openApp} = await callAfter('AUDIOFOCUS_LOSS');

    await openApp();

    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(true);
  });
});
