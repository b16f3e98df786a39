import {AndroidConfig, type ConfigPlugin, withAndroidManifest} from 'expo/config-plugins';

/**
 * The app is in English. On a phone set to Arabic or Hebrew, Android would still mirror every row,
 * the digits of the sign-in code among them.
 */
const withLeftToRight: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

export default withLeftToRight;
