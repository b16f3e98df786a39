import {it} from 'vitest';

import {QUAY, startSharing} from '@earshot/server/src/locations/testing/sharers';
import {type Person, companyOf} from '@earshot/server/testing/company';

import {capture} from '../support/capture';
import {awkwardGroupOf, closeSheet, tap} from '../support/chats';
import {openTab} from '../support/controls';
import {demoPerson} from '../support/demo';
import {type PhoneOptions, openPhoneOf} from '../support/phone';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile();
const ana = await demoPerson(server, 'ana');

async function onMap(person: Person, options: PhoneOptions = {}) {
  const phone = await openPhoneOf(browser, person, options);
  if (!options.refuse) {
    await phone.evaluate(() => sessionStorage.setItem('permission:location', 'true'));
  }
  await openTab(phone, 'Map');
  return phone;
}

it('colleagues on the map', async () => {
  const phone = await onMap(ana);
  await capture(phone, 'map/pins');
  await tap(phone, /^Marek Nowak, /);
  await capture(phone, 'map/pin-sheet');
  await closeSheet(phone);
  await tap(phone, 'List everyone');
  await capture(phone, 'map/list');
});

it('sharing', async () => {
  const phone = await onMap(await demoPerson(server, 'dario'));
  await phone.getByRole('switch', {name: 'Share my location'}).click();
  await phone.getByRole('button', {name: /^You, Updated/}).waitFor();
  await capture(phone, 'map/sharing');
  await openTab(phone, 'Chats');
  await capture(phone, 'map/sharing-bar');
  await openTab(phone, 'Map');
  await phone.context().setOffline(true);
  await capture(phone, 'map/offline');
});

it('nobody sharing', async () => {
  const {admin} = await companyOf(server, 1);
  await capture(await onMap(admin), 'map/empty');
});

it('a denied permission', async () => {
  await capture(await onMap(ana, {refuse: ['location']}), 'map/denied');
});

it('loading, then failing', async () => {
  const {admin} = await companyOf(server, 1);
  let fail = () => {};
  const phone = await onMap(admin, {
    prepare: page =>
      page.routeWebSocket(/socket/, socket => {
        const toServer = socket.connectToServer();
        socket.onMessage(frame => frame.includes('location.watch') || toServer.send(frame));
        fail = () => socket.send(JSON.stringify({type: 'error', data: {event: 'location.watch'}}));
      }),
  });
  await capture(phone, 'map/loading');
  fail();
  await capture(phone, 'map/error');
});

it('names that are hard to fit', async () => {
  const group = await awkwardGroupOf(server);
  await startSharing(group.longNamed);
  await (await startSharing(group.rightToLeft)).update({lat: QUAY.lat + 0.002});
  const phone = await onMap(group.ana);
  await capture(phone, 'map/long-names');
  await tap(phone, /^Maximiliana.*Updated/);
  await capture(phone, 'map/long-name-sheet');
});

it('a build with no map', async () => {
  const phone = await onMap(ana);
  await phone.goto(`${phone.url()}&noMap`);
  await openTab(phone, 'Map');
  await capture(phone, 'map/no-map');
});
