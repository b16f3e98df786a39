import {expect} from 'vitest';

import {findDevicesOf} from '../../../src/push/pushDevices';
import {registerIphone} from '../../../src/push/testing/devices';
import type {IsolationCases} from '../scene';

export const cases: IsolationCases = {
  async 'POST /me/push-device'({server, ana, outsiders}) {
    const token = await registerIphone(ana);
    for (const outsider of outsiders) {
      await registerIphone(outsider, {token, hasSound: false});
    }
    expect(await findDevicesOf(server.services, [ana.id])).toMatchObject([{token, hasSound: true}]);
  },
};
