import {AndroidConfig, type ConfigPlugin, withInfoPlist, withPlugins} from 'expo/config-plugins';

const CALENDAR = 'Earshot adds a meeting to your calendar when you ask it to.';
const CAMERA = 'Earshot uses the camera for photos, videos and invitation QR codes.';
const CONTACTS = 'Earshot opens your contacts when you share one or save one.';
const LOCATION = 'Earshot shows colleagues where you are when you choose to share it.';
const BACKGROUND_LOCATION =
  'Earshot keeps sharing your location while your phone is in your pocket, until you stop it.';
const MICROPHONE = 'Earshot uses the microphone for calls, Talk, voice notes and videos.';
const PHOTOS = 'Earshot sends the photos and videos that you pick.';

const ANDROID_PERMISSIONS = [
  // Calls on a headset, before and since Android 12.
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_CONNECT',
  // expo-task-manager delivers locations as persisted jobs, which Android refuses without it.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // A call turns the screen off at the ear.
  'android.permission.WAKE_LOCK',
];

/** Expo's template and the libraries' own manifests ask for these, for features that we leave out. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/** expo-task-manager always adds this mode, and its location task does not use it. */
const withoutBackgroundFetch: ConfigPlugin = config =>
  withInfoPlist(config, mod => {
    const modes: string[] = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter(mode => mode !== 'fetch');
    return mod;
  });

const withPermissions: ConfigPlugin = config =>
  withPlugins(config, [
    withoutBackgroundFetch,
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
    ['expo-audio', {microphonePermission: MICROPHONE, enableBackgroundPlayback: false}],
    ['expo-calendar', {calendarPermission: CALENDAR, remindersPermission: false}],
    ['expo-camera', {cameraPermission: CAMERA}],
    ['expo-contacts', {contactsPermission: CONTACTS}],
    ['expo-image-picker', {photosPermission: PHOTOS}],
    ['expo-secure-store', {faceIDPermission: false}],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'react-native-permissions',
      {
        iosPermissions: [
          'Camera',
          'Contacts',
          'LocationAlways',
          'LocationWhenInUse',
          'Microphone',
          'Notifications',
        ],
      },
    ],
  ]);

export default withPermissions;
