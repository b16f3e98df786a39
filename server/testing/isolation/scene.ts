import {expect} from 'vitest';

import type {ClientEventInput, ClientEventType, Company} from '@earshot/protocol';

import {type Person, companyOf} from '../company';
import type {Answer} from '../httpClient';
import type {TestServer} from '../testServer';

/** Two new companies. A case gives Ana and Ben something, and the others try to reach it. */
export interface Scene {
  server: TestServer;
  company: Company;
  admin: Person;
  ana: Person;
  ben: Person;
  /** A colleague who is in none of their chats, channels or calls. */
  nonMember: Person;
  otherCompany: Company;
  /** The other company's administrator. */
  stranger: Person;
  /** The non-member, the administrator and the stranger. */
  outsiders: Person[];
}

/** By route, such as `PATCH /admin/employees/:id`, or by event, such as `ptt.join`. */
export type IsolationCases = Record<string, (scene: Scene) => Promise<void>>;

export async function sceneOn(server: TestServer): Promise<Scene> {
  const [ours, theirs] = await Promise.all([companyOf(server, 3), companyOf(server, 0)]);
  const [ana, ben, nonMember] = ours.people as [Person, Person, Person];
  return {
    server,
    company: ours.company,
    admin: ours.admin,
    ana,
    ben,
    nonMember,
    otherCompany: theirs.company,
    stranger: theirs.admin,
    outsiders: [nonMember, ours.admin, theirs.admin],
  };
}

export async function expectNotFound(people: Person[], ask: (person: Person) => Promise<Answer>) {
  for (const person of people) {
    expect(await ask(person)).toMatchObject({status: 404, body: {error: {code: 'not_found'}}});
  }
}

export async function expectEventNotFound<T extends ClientEventType>(
  people: Person[],
  type: T,
  data: ClientEventInput<T>,
) {
  for (const person of people) {
    const socket = await person.connect();
    socket.send(type, data);
    expect(await socket.next('error')).toMatchObject({event: type, code: 'not_found'});
    await socket.close();
  }
}

/** The request succeeded, and this id or text is nowhere in its answer. */
export function expectLeftOut(answer: Answer, secret: string) {
  expect(answer.status).toBeLessThan(300);
  expect(JSON.stringify(answer.body)).not.toContain(secret);
}
