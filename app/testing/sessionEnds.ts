import type {Phone} from './phone';
import type {Workplace} from './realServer';

/** Waits for the phone to have signed out, and for any wipe to have finished. */
export async function untilSignedOut(phone: Phone): Promise<void> {
  await phone.until(state => state.account.phase === 'signedOut');
  await phone.settled();
}

/** As if the phone had been in a drawer for years. */
export async function expire({server}: Workplace, phone: Phone): Promise<void> {
  const {employeeId} = phone.session;
  await server.services.db.Session.update({lastUsedAt: new Date(0)}, {where: {employeeId}});
  phone.session.socket.reconnectNow();
  await untilSignedOut(phone);
}

export async function deactivate({admin}: Workplace, employeeId: string): Promise<void> {
  await admin.patch(`/admin/employees/${employeeId}`, {status: 'deactivated'});
}

/** Everything in the phone's database, as someone who had the phone and its key could read it. */
export async function databaseDump({services}: Phone): Promise<string> {
  const db = await services.sqlite.open('');
  const tables = await db.all<{name: string}>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  return JSON.stringify(await Promise.all(tables.map(({name}) => db.all(`SELECT * FROM ${name}`))));
}
