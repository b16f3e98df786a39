import {afterAll, expect, it} from 'vitest';

import {companyWithAna, invite} from '../../testing/accounts';
import {companyOf, unusedPhoneNumber} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {invitationText} from '../sms/wording';
import {createKannelSms} from './kannelSms';
import {startKannel} from './testing/kannel';

const kannel = await startKannel();
afterAll(() => kannel.stop());
const sms = createKannelSms(kannel.sendUrl);
const server = await serverForThisFile({gateways: {sms}});

async function inviteTo(name: string) {
  const workplace = await companyOf(server, 0);
  const {company} = (await workplace.admin.patch('/admin/company', {name})).body;
  const {ida} = await invite(server, workplace);
  await server.sweep();
  return {text: invitationText(company, server.url), parts: () => kannel.partsTo(ida.phoneE164)};
}

it('carries a code that signs an employee in', async () => {
  const {anaAgain} = await companyWithAna(server);
  await anaAgain.askForCode();
  await expect.poll(() => kannel.partsTo(anaAgain.phoneE164)).toHaveLength(1);

  const [code] = String(kannel.partsTo(anaAgain.phoneE164)).match(/\d{6}/)!;

  expect((await anaAgain.enter(code)).status).toBe(200);
});

it.each(['Northgate Freight', 'Müller & Søn + 100% #1'])(
  'fits an invitation from %s into one SMS',
  async name => {
    const {text, parts} = await inviteTo(name);

    await expect.poll(() => parts().map(String)).toEqual([text]);
  },
);

it.each(['Северный порт', 'شركة الميناء', '東京港運', 'Łódź Cargo 🚚'])(
  'carries the name %s unchanged',
  async name => {
    const {text, parts} = await inviteTo(name);

    await expect.poll(() => Buffer.concat(parts()).swap16().toString('utf16le')).toBe(text);
  },
);

it('fails, naming no secret, when Kannel refuses the password', async () => {
  const refused = createKannelSms(kannel.sendUrl.replace('secret', 'wrong'));

  await expect(refused.send(unusedPhoneNumber(), 'Hello')).rejects.toThrow(/^Kannel answered 403$/);
});
