import {CodeGenerator, type ConfigPlugin, withAppDelegate} from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS = `\
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    do {
      try documents.setResourceValues(notBackedUp)
    } catch {
      NSLog("Documents was not excluded from backups: %@", error.localizedDescription)
    }`;

export function excludeDocuments(appDelegate: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegate,
    newSrc: EXCLUDE_DOCUMENTS,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    tag: 'earshot-no-backup',
    comment: '//',
  }).contents;
}

/** Documents holds the company's database and files, which a personal backup would keep past a wipe. */
const withoutIosBackup: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = excludeDocuments(mod.modResults.contents);
    return mod;
  });

export default withoutIosBackup;
