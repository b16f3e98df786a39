import {expect} from 'vitest';

import {QUAY, openMap, seenBy, startSharing} from '../../../src/locations/testing/sharers';
import {type IsolationCases, expectLeftOut, expectNotFound} from '../scene';

export const cases: IsolationCases = {
  async 'GET /locations'({ana, stranger}) {
    await startSharing(ana);
    expectLeftOut(await stranger.get('/locations'), ana.id);
  },
  async 'GET /employees/:id/last-shared'({ana, stranger}) {
    await startSharing(ana);
    await expectNotFound([stranger], who => who.get(`/employees/${ana.id}/last-shared`));
  },
  async 'location.update'({ana, ben, stranger}) {
    const {shareId} = await startSharing(ana);
    await (await startSharing(stranger)).update({shareId, lat: 0});
    expect(await seenBy(ben)).toMatchObject([{employeeId: ana.id, ...QUAY}]);
  },
  async 'location.stop'({ana, ben, outsiders}) {
    const {shareId} = await startSharing(ana);
    for (const outsider of outsiders) {
      const socket = await outsider.connect();
      socket.send('location.stop', {shareId});
      await socket.next('location.ended');
    }
    expect(await seenBy(ben)).toHaveLength(1);
  },
  async 'location.watch'({ana, stranger}) {
    const share = await startSharing(ana);
    const {socket, locations} = await openMap(stranger);
    await share.update();
    expect([...locations, ...(await socket.all('location.changed'))]).toEqual([]);
  },
};
