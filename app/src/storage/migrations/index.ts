import {records} from './001-records';
import {messenger} from './002-messenger';

/** In order. The database counts how many it has had, so one that has been released never changes. */
export const MIGRATIONS: string[] = [records, messenger];
