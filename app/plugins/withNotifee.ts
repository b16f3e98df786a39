import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withPlugins,
} from 'expo/config-plugins';
import path from 'node:path';

/** Each thing that the one foreground service may be doing, and the permission that it takes. */
const SERVICE_TYPES = {
  remoteMessaging: 'android.permission.FOREGROUND_SERVICE_REMOTE_MESSAGING',
  mediaPlayback: 'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  microphone: 'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  phoneCall: 'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
};

const PERMISSIONS = [
  ...Object.values(SERVICE_TYPES),
  'android.permission.FOREGROUND_SERVICE',
  // Android refuses the phoneCall type without it.
  'android.permission.MANAGE_OWN_CALLS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.USE_FULL_SCREEN_INTENT',
];

const SERVICE = {
  'android:name': 'app.notifee.core.ForegroundService',
  'android:foregroundServiceType': Object.keys(SERVICE_TYPES).join('|'),
  'tools:replace': 'android:foregroundServiceType',
};

const withServiceTypes: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(
      service => service.$['android:name'] !== SERVICE['android:name'],
    );
    application.service = [...others, {$: SERVICE}];
    return mod;
  });

/** Notifee has no config plugin, and ships its Android core as a Maven repository in its package. */
const withNotifee: ConfigPlugin = config => {
  const notifeeFolder = path.dirname(require.resolve('@notifee/react-native/package.json'));
  const extraMavenRepos = [path.join(notifeeFolder, 'android', 'libs')];
  return withPlugins(config, [
    ['expo-build-properties', {android: {extraMavenRepos}}],
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS],
    withServiceTypes,
  ]);
};

export default withNotifee;
