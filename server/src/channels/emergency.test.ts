import {describe, expect, it} from 'vitest';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {channelOf} from './testing/channel';

const server = await serverForThisFile();

describe('an emergency', () => {
  it('takes the floor from an ordinary speaker, who is told', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ana.takeFloor();

    ben.press({isEmergency: true});

    expect(await ana.socket.next('ptt.floor')).toMatchObject({
      speakerId: ben.id,
      isEmergency: true,
    });
  });

  it('silences the speaker whom it displaced', async () => {
    const {ana, ben, cleo} = await channelOf(server, 3);
    const displaced = await ana.takeFloor();
    await ben.takeFloor({isEmergency: true});

    await ana.speak(displaced);

    expect(await cleo.framesHeard()).toEqual([]);
  });

  it('waits for another emergency', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ana.takeFloor({isEmergency: true});

    ben.press({isEmergency: true});

    expect(await ben.socket.next('ptt.busy')).toMatchObject({speakerId: ana.id});
  });

  it('alerts a member who is not listening, as ordinary talk does not', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ben.leave();
    await ana.transmit();

    const {transmissionId} = await ana.takeFloor({isEmergency: true});

    expect(await ben.socket.all('ptt.alert')).toMatchObject([{transmissionId, isEmergency: true}]);
  });

  it('is marked in the history even if nothing was said', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ana.takeFloor({isEmergency: true});

    ana.release();

    expect(await ben.socket.next('ptt.stored')).toMatchObject({isEmergency: true, durationMs: 0});
  });

  it('is written in the audit log', async () => {
    const {ana} = await channelOf(server, 1);

    await ana.transmit({isEmergency: true});

    const entries = await server.services.db.AuditEntry.findAll({where: {actorId: ana.id}});
    expect(entries).toMatchObject([{action: 'Called an emergency on the channel Quay 4'}]);
  });
});
