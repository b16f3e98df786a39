import {records} from './001-records';
import {messenger} from './002-messenger';
import {media} from './003-media';

/** In order. The database counts how many it has had, so one that has been released never changes. */
export const MIGRATIONS: string[] = [records, messenger, media];
