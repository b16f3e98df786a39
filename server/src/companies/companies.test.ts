import {describe, expect, it} from 'vitest';

import {Visitor, companyWithAna, invite} from '../../testing/accounts';
import {unusedPhoneNumber} from '../../testing/company';
import {HttpClient} from '../../testing/httpClient';
import {serverForThisFile} from '../../testing/serverForThisFile';

const ANDROID_APP_URL = 'https://apps.example.com/earshot.apk';

const server = await serverForThisFile({settings: {appLinks: {android: ANDROID_APP_URL}}});
const anyone = new HttpClient(server.url);

async function filledSignUpForm() {
  const phoneE164 = unusedPhoneNumber();
  await anyone.post('/companies/code', {phoneE164});
  const code = server.sms.lastCodeTo(phoneE164);
  return {name: ' Fjord  Ferries', country: 'no', adminName: 'Liv Berg', phoneE164, code};
}

describe('signing up', () => {
  it('starts a free company, with its founder as an active administrator', async () => {
    const {body} = await anyone.post('/companies', await filledSignUpForm());

    expect(body).toMatchObject({
      company: {name: 'Fjord Ferries', country: 'NO', plan: 'free'},
      employee: {fullName: 'Liv Berg', role: 'admin', status: 'active'},
    });
  });

  it('signs the founder in to the dashboard', async () => {
    const {headers} = await anyone.post('/companies', await filledSignUpForm());

    const Cookie = headers.get('Set-Cookie')!.split(';')[0]!;
    expect((await fetch(`${server.url}/admin/employees`, {headers: {Cookie}})).status).toBe(200);
  });

  it('gives a company ID that signs the founder in on a phone', async () => {
    const {body} = await anyone.post('/companies', await filledSignUpForm());

    const answer = await new Visitor(server, body.company, body.employee.phoneE164).signIn();

    expect(answer.body.employee.id).toBe(body.employee.id);
  });

  it('needs the code that went to that number', async () => {
    const form = {...(await filledSignUpForm()), phoneE164: unusedPhoneNumber()};

    expect((await anyone.post('/companies', form)).status).toBe(400);
  });

  it('starts one company when the form is sent twice at once', async () => {
    const form = await filledSignUpForm();

    const answers = await Promise.all([1, 2].map(() => anyone.post('/companies', form)));

    expect(answers.map(answer => answer.status).sort()).toEqual([200, 400]);
  });

  it('keeps the code good when another field needs mending', async () => {
    const form = await filledSignUpForm();
    await anyone.post('/companies', {...form, name: ' '});

    expect((await anyone.post('/companies', form)).status).toBe(200);
  });
});

it('reads numbers as those of the country in the company’s settings', async () => {
  const {admin} = await companyWithAna(server);
  await admin.patch('/admin/company', {country: 'FR'});

  const {body} = await admin.post('/admin/employees', {fullName: 'Inès', phone: '06 12 34 56 78'});

  expect(body.employee.phoneE164).toBe('+33612345678');
});

it('counts the company’s people, groups, channels and open requests on the overview', async () => {
  const workplace = await companyWithAna(server);
  const {admin, ana} = workplace;
  await invite(server, workplace);
  await admin.post('/admin/groups', {name: 'Drivers', memberIds: [ana.id]});
  await admin.post('/admin/channels', {name: 'Yard', memberIds: [ana.id]});
  await ana.post('/me/deletion-request');

  const {body} = await admin.get('/admin/overview');

  expect(body).toMatchObject({
    employees: {active: 2, invited: 1, deactivated: 0},
    groups: 1,
    channels: 1,
    openDeletionRequests: 1,
  });
});

describe('the invitation’s page', () => {
  it('shows the company ID and opens the app with it', async () => {
    const {body} = await anyone.get('/join/fjord234');

    expect(body).toContain('<strong>FJORD234</strong>');
    expect(body).toContain('<a href="earshot://join/FJORD234">Open in Earshot</a>');
  });

  it('offers the builds of the app that the operator has published', async () => {
    const {body} = await anyone.get('/join/fjord234');

    expect(body).toContain(`href="${ANDROID_APP_URL}">Get it for Android</a>`);
    expect(body).not.toContain('iPhone');
  });

  it('repeats nothing of a link that holds no company ID', async () => {
    const answer = await anyone.get(`/join/${encodeURIComponent('<b>hello</b>')}`);

    expect(answer.status).toBe(404);
    expect(answer.body).not.toMatch(/hello/i);
  });
});
