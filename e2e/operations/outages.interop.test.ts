import {randomBytes} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {SECOND_MS} from '@earshot/protocol';
import {announce, bytesOf, put, urlOf} from '@earshot/server/src/attachments/testing/files';
import {handsetOf} from '@earshot/server/src/calls/testing/callers';

import {startBusyGroup} from './support/busyGroup';
import {clusterForThisFile} from './support/cluster';
import {callOver, chatOver, downloadFrom, foundCompany, isHeard, uploadTo} from './support/people';

const OUTAGE_MS = 10 * SECOND_MS;

const cluster = await clusterForThisFile();
const nodes = await Promise.all([cluster.startNode(), cluster.startNode()]);
const [east, west] = nodes;
const newCompany = () => foundCompany(cluster, east);

function cutForThisTest(service: keyof typeof cluster.links) {
  cluster.links[service].cut();
  onTestFinished(cluster.links[service].restore);
}

describe.each([
  ['Redis', 'cut'],
  ['Redis', 'stall'],
  ['PostgreSQL', 'cut'],
  ['PostgreSQL', 'stall'],
] as const)('after ten seconds without %s (%s)', (service, fault) => {
  let group, call;

  beforeAll(async () => {
    const workplace = await newCompany();
    call = await callOver(workplace, nodes);
    group = await startBusyGroup(workplace, nodes);
    cluster.links[service][fault]();
    // The nodes are other processes, whose clocks cannot be advanced.
    await setTimeout(OUTAGE_MS);
    cluster.links[service].restore();
    return group.stop;
  });

  it('every phone has every message, unasked', () => group.expectEveryMessageOnceAndInOrder());

  it('every sender sees that they were delivered', () => group.expectEveryTickDelivered());

  it('a call that was under way carries on', async () => {
    const ana = await handsetOf(call.ana.person, east);
    const ben = await handsetOf(call.ben.person, west);

    expect(await isHeard(ana, ben, call.streamId)).toBe(true);
  });

  it('both nodes are healthy', async () => {
    const answers = await Promise.all(nodes.map(node => fetch(`${node.url}/health`)));

    expect(answers.map(({status}) => status)).toEqual([200, 200]);
  });
});

describe('while PostgreSQL is out of reach', () => {
  it('a message is refused, not acknowledged', async () => {
    const {ana} = await chatOver(await newCompany(), nodes);
    cutForThisTest('PostgreSQL');

    const id = ana.type('Gate 4 is shut');

    expect(await ana.socket.next('error')).toMatchObject({id, event: 'message.send'});
    expect(await ana.socket.all('message.ack')).toEqual([]);
  });

  it('a call is still heard', async () => {
    const {ana, ben, streamId} = await callOver(await newCompany(), nodes);

    cutForThisTest('PostgreSQL');

    expect(await isHeard(ana, ben, streamId)).toBe(true);
  });

  it('the health check fails', async () => {
    cutForThisTest('PostgreSQL');

    await expect.poll(async () => (await fetch(`${east.url}/health`)).status).toBe(503);
  });
});

describe('when storage goes down', () => {
  /** More than the buffers on the way can hold, so that a transfer is caught in the middle. */
  const file = randomBytes(96 * 1024 * 1024);
  const photo = file.subarray(0, 2_000_000);

  async function uploadThatIsCutOff() {
    const {ana} = await newCompany();
    const {id, uploadUrl} = await announce(ana, {size: photo.length});
    async function* halves() {
      yield photo.subarray(0, photo.length / 2);
      // By the time that another request is answered, the first half is on its way to storage.
      await ana.get('/me');
      cutForThisTest('S3');
      yield photo.subarray(photo.length / 2);
    }
    return {ana, id, uploadUrl, response: await put(east.reach(uploadUrl), halves())};
  }

  it('an upload fails with the reason', async () => {
    const {response} = await uploadThatIsCutOff();

    expect(await response.json()).toMatchObject({error: {code: 'storage_unavailable'}});
  });

  it('the upload can be tried again once it is back', async () => {
    const {ana, id, uploadUrl} = await uploadThatIsCutOff();
    cluster.links.S3.restore();

    await put(west.reach(uploadUrl), photo);

    expect(photo.equals(await downloadFrom(east, ana, id))).toBe(true);
  });

  it('a download breaks off, and never passes for the whole file', async () => {
    const {ana} = await newCompany();
    const response = await fetch(east.reach(await urlOf(ana, await uploadTo(east, ana, file))));

    cutForThisTest('S3');

    await expect(bytesOf(response)).rejects.toThrow('terminated');
  });

  it('text still flows', async () => {
    const {ana, ben} = await chatOver(await newCompany(), nodes);
    await uploadThatIsCutOff();

    await ana.say('Photo to follow');

    expect(await ben.socket.next('message.new')).toMatchObject({body: 'Photo to follow'});
  });
});
