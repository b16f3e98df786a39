import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';
import {cp} from 'node:fs/promises';
import path from 'node:path';

const SOURCE = 'plugins/CallActivity.kt';
const DESTINATION = 'app/src/main/java/app/earshot/call/CallActivity.kt';

const ACTIVITY = {
  'android:name': 'app.earshot.call.CallActivity',
  'android:exported': 'false',
  'android:showWhenLocked': 'true',
  'android:turnScreenOn': 'true',
  // In a task of its own, it never has the app's screens beneath it.
  'android:launchMode': 'singleInstance',
  'android:taskAffinity': '${applicationId}.call',
  'android:theme': '@style/AppTheme',
  'android:screenOrientation': 'portrait',
} as const;

const withDeclaration: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const others = (application.activity ?? []).filter(
      activity => activity.$['android:name'] !== ACTIVITY['android:name'],
    );
    const call = {...ACTIVITY, 'android:configChanges': main.$['android:configChanges']};
    application.activity = [...others, {$: call}];
    return mod;
  });

const withSource: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const {projectRoot, platformProjectRoot} = mod.modRequest;
      await cp(path.join(projectRoot, SOURCE), path.join(platformProjectRoot, DESTINATION));
      return mod;
    },
  ]);

/** Calls get an activity of their own, so that the one with the chats can stay behind the lock. */
const withCallActivity: ConfigPlugin = config => withPlugins(config, [withDeclaration, withSource]);

export default withCallActivity;
