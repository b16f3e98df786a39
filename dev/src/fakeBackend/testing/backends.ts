import {randomUUID} from 'node:crypto';

import type {Company, Employee} from '@earshot/protocol';
import {companyOf} from '@earshot/server/testing/company';
import type {HttpClient} from '@earshot/server/testing/httpClient';
import {RecordingSms} from '@earshot/server/testing/recordingSms';
import {type TestClock, stoppedClock} from '@earshot/server/testing/testClock';
import {startTestServer} from '@earshot/server/testing/testServer';

import {startFakeBackend} from '../startFakeBackend';

/** A running backend, and the few steps of set-up that each one does in its own way. */
interface Backend {
  url: string;
  company: Company;
  clock: TestClock;
  sms: RecordingSms;
  invite(fullName: string, phone: string): Promise<Employee>;
  deactivate(employee: Employee): Promise<unknown>;
  openChat(from: HttpClient, toId: string): Promise<string>;
  stop(): Promise<void>;
}

export async function realServer(): Promise<Backend> {
  const server = await startTestServer();
  const {company, admin} = await companyOf(server, 0);
  const {url, clock, sms, stop} = server;
  return {
    url,
    company,
    clock,
    sms,
    invite: async (fullName, phone) =>
      (await admin.post('/admin/employees', {fullName, phone})).body.employee,
    deactivate: ({id}) => admin.patch(`/admin/employees/${id}`, {status: 'deactivated'}),
    openChat: async (from, toId) =>
      (await from.post('/conversations', {memberIds: [toId]})).body.conversation.id,
    stop,
  };
}

export async function fakeBackend(): Promise<Backend> {
  const clock = stoppedClock();
  const sms = new RecordingSms();
  const {url, accounts, stop} = await startFakeBackend({clock, sms});
  return {
    url,
    company: accounts.company,
    clock,
    sms,
    invite: async (fullName, phone) => accounts.invite(fullName, phone),
    deactivate: async employee => accounts.deactivate(employee),
    openChat: async () => randomUUID(),
    stop,
  };
}
