import {execFileSync} from 'node:child_process';

import {CALL_ACTIVITY} from './src/device/alerts/callWindow';

interface Element {
  $: Record<string, string>;
  action: Element[];
  data?: Element[];
}

/** The manifest, Info.plist and build properties that `expo prebuild` would write. */
function generate(settings: Record<string, string>) {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(json)._internal.modResults;
}

const {android, ios} = generate({
  APP_ID: 'com.example.earshot',
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_SERVER_URL: 'https://earshot.example.com',
  GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
});

it('refuses a release build for a server without https', () => {
  const settings = {
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_SERVER_URL: 'http://earshot.example.com',
  };

  expect(() => generate(settings)).toThrow("your server's https address");
});

describe('the Android manifest', () => {
  const {manifest} = android.manifest;
  const [application] = manifest.application;
  const [activity] = application.activity;
  const shortName = ({$}: Element) => $['android:name'].split('.').at(-1);
  const isRemoved = ({$}: Element) => $['tools:node'] === 'remove';
  const dataFor = (action: string) =>
    activity['intent-filter']
      .filter((filter: Element) => shortName(filter.action[0]) === action)
      .flatMap((filter: Element) => filter.data?.map(({$}) => $));

  it('asks for these permissions and no others', () => {
    const asked = manifest['uses-permission'].filter((each: Element) => !isRemoved(each));

    expect(asked.map(shortName).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'FOREGROUND_SERVICE_PHONE_CALL',
      'FOREGROUND_SERVICE_REMOTE_MESSAGING',
      'INTERNET',
      'MANAGE_OWN_CALLS',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'READ_CONTACTS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_CALENDAR',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the permissions that libraries would add for features that we leave out', () => {
    expect(manifest['uses-permission'].filter(isRemoved).map(shortName)).toEqual([
      'FOREGROUND_SERVICE_DATA_SYNC',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  it("declares one service, Notifee's, with a type for each of its jobs", () => {
    expect(application.service).toMatchObject([
      {
        $: {
          'android:name': 'app.notifee.core.ForegroundService',
          'android:foregroundServiceType': 'remoteMessaging|mediaPlayback|microphone|phoneCall',
        },
      },
    ]);
  });

  it("opens its own scheme and its server's invitations", () => {
    expect(dataFor('VIEW')).toEqual([
      {'android:scheme': 'earshot'},
      {
        'android:scheme': 'https',
        'android:host': 'earshot.example.com',
        'android:pathPrefix': '/join/',
      },
    ]);
  });

  it.each(['SEND', 'SEND_MULTIPLE'])('is a share target for %s of any type', action => {
    expect(dataFor(action)).toEqual([{'android:mimeType': '*/*'}]);
  });

  it('keeps the app out of backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('does not mirror the screens on a phone set to Arabic or Hebrew', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });

  it('keeps chats behind the lock screen', () => {
    expect(activity.$['android:showWhenLocked']).toBeUndefined();
  });

  it('lets only the call activity over the lock screen, where no other app can start it', () => {
    const overLock = application.activity.filter(({$}: Element) => $['android:showWhenLocked']);

    expect(overLock).toMatchObject([
      {
        $: {
          'android:name': CALL_ACTIVITY,
          'android:exported': 'false',
          'android:launchMode': 'singleInstance',
        },
      },
    ]);
  });

  it("carries the operator's Maps key", () => {
    expect(application['meta-data']).toContainEqual({
      $: {'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key'},
    });
  });
});

describe('Info.plist', () => {
  const purposes = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'));

  it('asks for these permissions and no others', () => {
    expect(purposes.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      // The development launcher's, which it strips from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("leaves no purpose in a library's stock words", () => {
    expect(purposes.filter(key => ios.infoPlist[key].includes('$(PRODUCT_NAME)'))).toEqual([]);
  });

  it('runs in the background for audio, location and pushes only', () => {
    expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual([
      'audio',
      'location',
      'remote-notification',
    ]);
  });

  it('opens its own scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes).toEqual([
      {CFBundleURLSchemes: ['earshot', 'com.example.earshot']},
    ]);
  });

  it('insists on TLS beyond the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

it("entitles iOS to pushes, its server's links and the share extension's group", () => {
  expect(ios.entitlements).toEqual({
    'aps-environment': expect.any(String),
    'com.apple.developer.associated-domains': ['applinks:earshot.example.com'],
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': ['group.com.example.earshot'],
  });
});

it('builds SQLite with SQLCipher for both platforms', () => {
  const key = 'expo.sqlite.useSQLCipher';

  expect(ios.podfileProperties[key]).toBe('true');
  expect(android.gradleProperties).toContainEqual({type: 'property', key, value: 'true'});
});
