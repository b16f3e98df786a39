import {randomUUID} from 'node:crypto';

import {SECOND_MS} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {GroupCommit} from '../db/groupCommit';
import {queryRows} from '../db/queryRows';
import type {Services} from '../services';

export const PRESENCE_LEASE_MS = 30 * SECOND_MS;

export type Person = Pick<Caller, 'companyId' | 'employeeId'>;

/**
 * Keeps in PostgreSQL who is connected to this node. The rows hang on one lease for the whole node,
 * so renewing them is a single write, and they all go when a crashed node's lease runs out.
 */
export class Roster {
  private readonly nodeId = randomUUID();
  private readonly connected = new Map<string, Person>();
  private readonly unsaved = new Map<string, Person>();
  private readonly saves = new GroupCommit<Person>((_nodeId, people) => this.save(people));

  constructor(
    private readonly services: Services,
    private readonly onChange: (people: Person[]) => void,
  ) {}

  /** Call this when one of the person's sockets has opened or closed. */
  update({companyId, employeeId}: Person): Promise<void> {
    const person = {companyId, employeeId};
    if (this.services.hub.connectionsOf(companyId, employeeId).some(({isOpen}) => isOpen)) {
      this.connected.set(employeeId, person);
    } else {
      this.connected.delete(employeeId);
    }
    return this.saves.add(this.nodeId, [person]);
  }

  /** Renews this node's lease, and takes the people of any node that has lost its own offline. */
  async sweep(): Promise<void> {
    const {db, clock, hub} = this.services;
    await this.saves.add(this.nodeId, []);
    const stranded = await queryRows<Person>(
      db,
      `WITH dead AS (DELETE FROM presence_nodes WHERE alive_until < $now RETURNING id)
       SELECT company_id AS "companyId", employee_id AS "employeeId"
       FROM presences JOIN dead ON dead.id = node_id`,
      {now: new Date(clock.now())},
    );
    await this.markSeen(stranded);
    this.onChange(stranded);
    // The node may have died between a commit and its announcement.
    new Set(stranded.map(person => person.companyId)).forEach(id => hub.askCompanyToSync(id));
  }

  markConnectedSeen(): Promise<void> {
    return this.markSeen([...this.connected.values()]);
  }

  /** Whoever a failed save leaves in `unsaved` goes with the next. */
  private async save(changed: Person[]): Promise<void> {
    changed.forEach(person => this.unsaved.set(person.employeeId, person));
    if (!(await this.renewLease())) {
      this.connected.forEach(person => this.unsaved.set(person.employeeId, person));
    }
    const people = [...this.unsaved.values()];
    if (people.length > 0) {
      await this.writeRows(people);
      await this.markSeen(people);
      this.unsaved.clear();
      this.onChange(people);
    }
  }

  /** Returns whether the node still had its lease, and with it its rows. */
  private async renewLease(): Promise<boolean> {
    const {db, clock} = this.services;
    const lease = {id: this.nodeId, until: new Date(clock.now() + PRESENCE_LEASE_MS)};
    const renewed = await queryRows(
      db,
      'UPDATE presence_nodes SET alive_until = $until WHERE id = $id RETURNING id',
      lease,
    );
    if (renewed.length === 0) {
      await db.sequelize.query('INSERT INTO presence_nodes VALUES ($id, $until)', {bind: lease});
    }
    return renewed.length > 0;
  }

  private async writeRows(people: Person[]): Promise<void> {
    const ids = people.map(person => person.employeeId);
    const hereIds = ids.filter(id => this.connected.has(id));
    const goneIds = ids.filter(id => !this.connected.has(id));
    await this.services.db.sequelize.query(
      `WITH gone AS (DELETE FROM presences WHERE node_id = $nodeId AND employee_id = ANY($goneIds))
       INSERT INTO presences SELECT id, $nodeId, company_id FROM employees WHERE id = ANY($hereIds)
       ON CONFLICT DO NOTHING`,
      {bind: {nodeId: this.nodeId, hereIds, goneIds}},
    );
  }

  /** Passes over anyone who is being edited, since waiting for many rows could deadlock. */
  private async markSeen(people: Person[]): Promise<void> {
    const {db, clock} = this.services;
    await db.sequelize.query(
      `UPDATE employees SET last_seen_at = $now
       WHERE id IN (SELECT id FROM employees WHERE id = ANY($ids) FOR NO KEY UPDATE SKIP LOCKED)`,
      {bind: {ids: people.map(person => person.employeeId), now: new Date(clock.now())}},
    );
  }
}
