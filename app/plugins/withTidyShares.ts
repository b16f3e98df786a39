import {CodeGenerator, type ConfigPlugin, withMainActivity} from 'expo/config-plugins';

const MEMBERS = `\
  override fun onNewIntent(intent: android.content.Intent) {
    tidyShare(intent)
    super.onNewIntent(intent)
  }

  private fun tidyShare(share: android.content.Intent) {
    if (share.action != android.content.Intent.ACTION_SEND) return
    if (!share.hasExtra(android.content.Intent.EXTRA_STREAM)) {
      val words = share.getCharSequenceExtra(android.content.Intent.EXTRA_TEXT) ?: ""
      share.putExtra(android.content.Intent.EXTRA_TEXT, words.toString())
      share.setType("text/plain")
    } else if (share.type == "text/plain") {
      // The file's own type is read from its provider.
      share.setType("application/octet-stream")
    }
  }`;

function insertAbove(src: string, anchor: RegExp, tag: string, newSrc: string): string {
  return CodeGenerator.mergeContents({src, newSrc, anchor, offset: 0, tag, comment: '//'}).contents;
}

export function tidyShares(mainActivity: string): string {
  const withMembers = insertAbove(mainActivity, /fun onCreate\(/, 'earshot-share', MEMBERS);
  return insertAbove(
    withMembers,
    /super\.onCreate\(/,
    'earshot-cold-share',
    '    tidyShare(intent)',
  );
}

/**
 * expo-sharing takes `text/plain` to mean unstyled words and any other type to mean a file. It would
 * report nothing for a .txt file, or for words that are styled or HTML.
 */
const withTidyShares: ConfigPlugin = config =>
  withMainActivity(config, mod => {
    mod.modResults.contents = tidyShares(mod.modResults.contents);
    return mod;
  });

export default withTidyShares;
