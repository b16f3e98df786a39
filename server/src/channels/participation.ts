import type {ClientEventData} from '@earshot/protocol';

import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import type {Audiences} from './audiences';
import type {Floors} from './floors';
import {REMOVAL_SIGNAL, type Removal} from './membership';

/** Lets members listen and talk, and cuts them off the moment that they are members no longer. */
export class Participation {
  private removalsSeen = 0;

  constructor(
    {hub, tasks}: Services,
    private readonly floors: Floors,
    private readonly audiences: Audiences,
  ) {
    hub.defineSignal<Removal>(REMOVAL_SIGNAL, (companyId, {channelId, employeeIds}) => {
      this.removalsSeen += 1;
      for (const connection of employeeIds.flatMap(id => hub.connectionsOf(companyId, id))) {
        tasks.watch('leave a channel', this.leave(connection, channelId));
      }
    });
  }

  join(connection: Connection, channelId: string): Promise<void> {
    return this.asMember(connection, channelId, async () => {
      // The answer goes first, since a phone plays only a stream that it has been told of.
      connection.send({type: 'ptt.floor', data: await this.floors.read(connection, channelId)});
      await this.audiences.join(connection, channelId);
    });
  }

  press(connection: Connection, press: ClientEventData<'ptt.press'>): Promise<void> {
    return this.asMember(connection, press.channelId, () => this.floors.press(connection, press));
  }

  async leave(connection: Connection, channelId: string): Promise<void> {
    this.audiences.leave(connection, channelId);
    await this.floors.release(connection, channelId);
  }

  /** A removal that comes while `act` is at the database finds nothing to undo, so look again. */
  private async asMember(
    connection: Connection,
    channelId: string,
    act: () => Promise<void>,
  ): Promise<void> {
    const removalsBefore = this.removalsSeen;
    await act();
    if (this.removalsSeen === removalsBefore) {
      return;
    }
    try {
      await this.floors.read(connection, channelId);
    } catch (error) {
      await this.leave(connection, channelId);
      throw error;
    }
  }
}
