import {once} from 'node:events';
import http from 'node:http';
import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {CLOSE_CODES, MINUTE_MS} from '@earshot/protocol';
import {announce} from '@earshot/server/src/attachments/testing/files';
import {handsetOf} from '@earshot/server/src/calls/testing/callers';
import {openDatabase} from '@earshot/server/src/db/openDatabase';
import {systemClock} from '@earshot/server/src/gateways/clock';
import {reserveSeqs} from '@earshot/server/src/sync/changeCounter';

import {busyGroupForThisTest} from './support/busyGroup';
import {clusterForThisFile} from './support/cluster';
import {callOver, channelOver, chatOver, foundCompany, isHeard} from './support/people';

const cluster = await clusterForThisFile();
const survivor = await cluster.startNode();

async function twoNodes() {
  const doomed = await cluster.startNode();
  return {doomed, nodes: [doomed, survivor], workplace: await foundCompany(cluster, survivor)};
}

describe.each(['SIGKILL', 'SIGTERM'] as const)('when a node gets %s', signal => {
  it('mid-send, no message is lost or doubled', async () => {
    const {doomed, nodes, workplace} = await twoNodes();
    const group = await busyGroupForThisTest(workplace, nodes);

    await doomed.stop(signal);

    await group.expectEveryMessageOnceAndInOrder();
  });

  it('mid-call, the call carries on through the other node', async () => {
    const {doomed, nodes, workplace} = await twoNodes();
    const {ben, streamId} = await callOver(workplace, nodes);
    await busyGroupForThisTest(workplace, nodes);

    await doomed.stop(signal);

    const ana = await handsetOf(workplace.ana, survivor);
    expect(await isHeard(ana, ben, streamId)).toBe(true);
    expect(await isHeard(ben, ana, streamId)).toBe(true);
  });

  it('mid-transmission, the floor comes free for the others', async () => {
    const {doomed, nodes, workplace} = await twoNodes();
    const {ana, ben} = await channelOver(workplace, nodes);
    await busyGroupForThisTest(workplace, nodes);
    await ana.speak(await ana.takeFloor());

    await doomed.stop(signal);

    await ben.floorFreed();
    expect(await ben.takeFloor()).toMatchObject({speakerId: ben.id});
  });
});

describe('a node that drains', () => {
  it('tells its phones to come back, and exits with success', async () => {
    const {doomed, workplace} = await twoNodes();
    const socket = await workplace.ana.connect(doomed);

    const {exitCode} = await doomed.stop('SIGTERM');

    expect(await socket.closed).toMatchObject({code: CLOSE_CODES.restarting});
    expect(exitCode).toBe(0);
  });

  it('lets an upload finish', async () => {
    const {doomed, workplace} = await twoNodes();
    const {uploadUrl} = await announce(workplace.ana);
    const headers = {Expect: '100-continue'};
    const upload = http.request(doomed.reach(uploadUrl), {method: 'PUT', headers});
    await once(upload, 'continue');
    void doomed.stop('SIGTERM');
    await vi.waitUntil(() => doomed.output().includes('Earshot is stopping'), MINUTE_MS);

    const [response] = await once(upload.end('Lift at 9'), 'response');

    expect(response.resume().statusCode).toBe(200);
  });
});

it("is not held up for good by a node that froze with the company's lock", async () => {
  const workplace = await foundCompany(cluster, survivor);
  const {ana} = await chatOver(workplace, [survivor, survivor]);
  const db = await openDatabase(cluster.env.DATABASE_URL);
  onTestFinished(() => db.sequelize.close());
  const neverEnded = await db.sequelize.transaction();
  await reserveSeqs({db, clock: systemClock}, workplace.company.id, 1, neverEnded);

  expect(await ana.say('Anyone there?')).toMatchObject({body: 'Anyone there?'});
});
