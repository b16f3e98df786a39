import {isAxiosError} from 'axios';

import type {SessionEndReason} from '@earshot/protocol';

import {startAlerts} from '../alerts/startAlerts';
import {createSessionHttp} from '../apis/http';
import {type Calls, startCalls} from '../calls/startCalls';
import {type Directory, startDirectory} from '../directory/startDirectory';
import {type LocationSharing, startLocationSharing} from '../location/startLocationSharing';
import {type Media, startMedia} from '../media/startMedia';
import {type Messenger, startMessenger} from '../messenger/startMessenger';
import {Socket} from '../socket/socket';
import {stayConnected} from '../socket/stayConnected';
import {openDatabase} from '../storage/database';
import {type WalkieTalkie, startWalkieTalkie} from '../walkieTalkie/startWalkieTalkie';
import type {SessionCore} from './sessionCore';

interface Parts {
  calls: Calls;
  directory: Directory;
  location: LocationSharing;
  media: Media;
  messenger: Messenger;
  walkieTalkie: WalkieTalkie;
}

export interface Session extends SessionCore, Parts {
  close(): Promise<void>;
}

interface SessionOptions extends Pick<SessionCore, 'employeeId' | 'services' | 'store'> {
  token: string;
  databaseKey: string;
  onEnded(reason: SessionEndReason): void;
}

/** Each part reads only what the phone has stored, so the app opens as quickly offline. */
async function startParts(core: SessionCore): Promise<Parts> {
  const media = await startMedia(core);
  return {
    media,
    directory: await startDirectory(core),
    messenger: await startMessenger(core, media),
    calls: await startCalls(core),
    walkieTalkie: await startWalkieTalkie(core),
    location: await startLocationSharing(core),
  };
}

export async function openSession(options: SessionOptions): Promise<Session> {
  const {employeeId, services, store, token, databaseKey, onEnded} = options;
  const closing = new AbortController();
  const cleanUps: (() => unknown)[] = [];

  function reportFault(error: unknown): void {
    if (!closing.signal.aborted && !isAxiosError(error)) {
      services.crashReports.report(error);
    }
  }

  const core: SessionCore = {
    employeeId,
    services,
    store,
    http: createSessionHttp(services.serverUrl, {token, signal: closing.signal, onEnded}),
    socket: new Socket(services, token),
    db: await openDatabase(services.sqlite, databaseKey),
    inBackground: work => void work.catch(reportFault),
    onClose: cleanUp => cleanUps.unshift(cleanUp),
  };

  async function close(): Promise<void> {
    closing.abort();
    core.socket.close();
    for (const cleanUp of cleanUps) {
      // One that fails must not keep the others from running, or the phone from being wiped.
      await Promise.resolve().then(cleanUp).catch(services.crashReports.report);
    }
    await core.db.close();
  }

  core.socket.on('ended', onEnded);
  stayConnected(core);
  try {
    const session = {...core, ...(await startParts(core)), close};
    startAlerts(session);
    core.socket.open();
    return session;
  } catch (error) {
    await close();
    throw error;
  }
}
