import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import http from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {vi} from 'vitest';

import {listen} from '../../listen';

const BEARERBOX = '/usr/sbin/bearerbox';
const SMSBOX = '/usr/sbin/smsbox';
const FAKE_SMSC = '/usr/lib/kannel/test/fakesmsc';

type Ports = Record<'admin' | 'boxes' | 'smsc' | 'sendSms', number>;

async function freePorts(): Promise<Ports> {
  const holders = [1, 2, 3, 4].map(() => http.createServer());
  const [admin, boxes, smsc, sendSms] = await Promise.all(
    holders.map(holder => listen(holder, '127.0.0.1', 0)),
  );
  await Promise.all(holders.map(holder => once(holder.close(), 'close')));
  return {admin: admin!, boxes: boxes!, smsc: smsc!, sendSms: sendSms!};
}

function configFor(ports: Ports): string {
  return `
group = core
admin-port = ${ports.admin}
admin-interface = 127.0.0.1
admin-password = admin
smsbox-port = ${ports.boxes}
smsbox-interface = 127.0.0.1
box-deny-ip = "*.*.*.*"
box-allow-ip = 127.0.0.1

group = smsc
smsc = fake
port = ${ports.smsc}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${ports.sendSms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = earshot
password = secret
concatenation = true
max-messages = 4
`;
}

/** fakesmsc prints bytes as a URL does, whatever their encoding. */
function bytesOf(printed: string): Buffer {
  return Buffer.from(unescape(printed.replaceAll('+', ' ')), 'latin1');
}

/** Debian's Kannel, with its fake SMS centre in place of a carrier. */
export async function startKannel() {
  if (![BEARERBOX, SMSBOX, FAKE_SMSC].every(program => existsSync(program))) {
    throw new Error('These tests need the Debian packages kannel and kannel-extras.');
  }
  const ports = await freePorts();
  const folder = await mkdtemp(path.join(tmpdir(), 'earshot-kannel-'));
  await writeFile(path.join(folder, 'kannel.conf'), configFor(ports));
  const children: ChildProcess[] = [];
  let printed = '';

  async function stop() {
    children.forEach(child => child.kill('SIGKILL'));
    await rm(folder, {recursive: true});
  }

  async function start(program: string, args: string[], statusWhenReady: string) {
    const child = spawn(program, args, {cwd: folder, stdio: ['ignore', 'ignore', 'pipe']});
    child.stderr.on('data', chunk => (printed += chunk));
    children.push(child);
    await vi.waitFor(async () => {
      const status = await (await fetch(`http://127.0.0.1:${ports.admin}/status.txt`)).text();
      if (!status.includes(statusWhenReady)) {
        throw new Error(`${program} did not start: ${printed}`);
      }
    }, 20_000);
  }

  try {
    await start(BEARERBOX, ['-v', '3', 'kannel.conf'], 'Status: running');
    await start(SMSBOX, ['-v', '3', 'kannel.conf'], 'smsbox:');
    await start(
      FAKE_SMSC,
      ['-H', '127.0.0.1', '-r', `${ports.smsc}`, '-m', '0', '1 2 text unused'],
      '(online',
    );
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    sendUrl: `http://127.0.0.1:${ports.sendSms}/cgi-bin/sendsms?username=earshot&password=secret&from=Earshot`,
    /** The payload of each SMS that reached the carrier for this number. */
    partsTo(phoneE164: string): Buffer[] {
      const line = new RegExp(`<Earshot \\${phoneE164} (text|ucs-2|udh \\S+ data) (.*)>`, 'g');
      return [...printed.matchAll(line)].map(([, kind, payload]) =>
        kind === 'text' ? Buffer.from(payload!) : bytesOf(payload!),
      );
    },
    stop,
  };
}
