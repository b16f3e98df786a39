import {setTimeout} from 'node:timers/promises';

import type {Caller} from '../auth/caller';
import {GroupCommit} from '../db/groupCommit';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {encodeEvent} from '../socket/connection';
import {readLocations} from './readLocations';

const SIGNAL = 'location';
/** The pause after each batch of moves, during which the next batch collects. */
const GATHER_MS = 500;

type News = {changedId: string} | {newcomer: Connection};

export function announceLocation(
  {hub}: Services,
  {companyId, employeeId}: Pick<Caller, 'companyId' | 'employeeId'>,
): void {
  hub.signal(companyId, SIGNAL, employeeId);
}

function roomOf(companyId: string): string {
  return `map:${companyId}`;
}

/**
 * The phones that have the map open. Nobody else hears of a move, and they hear in batches. News is
 * read from the database, one batch after another, so a move cannot overtake the end of its share.
 */
export class MapWatchers {
  private readonly batches = new GroupCommit<News>(async (companyId, news) => {
    await this.tellOfChanges(companyId, news);
    await this.showEveryone(companyId, news);
    await setTimeout(GATHER_MS);
  });

  constructor(private readonly services: Services) {
    const {hub, tasks} = services;
    hub.defineSignal<string>(SIGNAL, (companyId, changedId) => {
      if (hub.rooms.connectionsIn(roomOf(companyId)).size > 0) {
        tasks.watch('locations', this.batches.add(companyId, [{changedId}]));
      }
    });
  }

  async add(newcomer: Connection): Promise<void> {
    const {companyId} = newcomer.caller;
    await this.services.hub.rooms.join(roomOf(companyId), newcomer);
    await this.batches.add(companyId, [{newcomer}]);
  }

  remove(connection: Connection): void {
    this.services.hub.rooms.leave(roomOf(connection.caller.companyId), connection);
  }

  private async tellOfChanges(companyId: string, news: News[]): Promise<void> {
    const changedIds = news.flatMap(item => ('changedId' in item ? item.changedId : []));
    if (changedIds.length === 0) {
      return;
    }
    const locations = await readLocations(this.services, companyId, changedIds);
    const sharingIds = new Set(locations.map(location => location.employeeId));
    const goneIds = [...new Set(changedIds)].filter(id => !sharingIds.has(id));
    const bytes = encodeEvent({type: 'location.changed', data: {locations, goneIds}});
    this.services.hub.rooms.connectionsIn(roomOf(companyId)).forEach(to => to.write(bytes, false));
  }

  private async showEveryone(companyId: string, news: News[]): Promise<void> {
    const newcomers = news.flatMap(item => ('newcomer' in item ? item.newcomer : []));
    if (newcomers.length === 0) {
      return;
    }
    const locations = await readLocations(this.services, companyId);
    const bytes = encodeEvent({type: 'location.all', data: {locations}});
    newcomers.forEach(to => to.write(bytes, false));
  }
}
