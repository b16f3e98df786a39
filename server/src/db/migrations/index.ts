import {accounts} from './001-accounts';
import {attachments} from './002-attachments';
import {messenger} from './003-messenger';
import {channels} from './004-channels';
import {calls} from './005-calls';
import {push} from './006-push';
import {locations} from './007-locations';
import {documentSources} from './008-document-sources';

/** The SQL of each migration, by name and in order. One that has been released never changes. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-attachments': attachments,
  '003-messenger': messenger,
  '004-channels': channels,
  '005-calls': calls,
  '006-push': push,
  '007-locations': locations,
  '008-document-sources': documentSources,
};
