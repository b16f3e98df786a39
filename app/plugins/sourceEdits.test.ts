import {execFileSync} from 'node:child_process';

import {tidyShares} from './withTidyShares';
import {excludeDocuments} from './withoutIosBackup';

/** A file of the native projects that `expo prebuild` starts from. */
function fromTemplate(path: string): string {
  const template = require.resolve('expo/template.tgz');
  return execFileSync('tar', ['-xzOf', template, `package/${path}`], {encoding: 'utf8'});
}

const appDelegate = fromTemplate('ios/HelloWorld/AppDelegate.swift');
const mainActivity = fromTemplate('android/app/src/main/java/com/helloworld/MainActivity.kt');

it('takes Documents out of iOS backups before the app can write there', () => {
  expect(excludeDocuments(appDelegate)).toMatch(
    /didFinishLaunching.*FromBackup.*startReactNative/s,
  );
});

it.each(['onCreate', 'onNewIntent'])('tidies an Android share before Expo sees it in %s', name => {
  expect(tidyShares(mainActivity)).toMatch(
    new RegExp(`fun ${name}[^}]*tidyShare\\(intent\\)[^}]*super.${name}`),
  );
});

it('changes nothing more in a second prebuild', () => {
  const edited = tidyShares(mainActivity);

  expect(tidyShares(edited)).toBe(edited);
});
