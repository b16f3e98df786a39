import {expect} from 'vitest';

import {announce, put, send, upload, urlOf} from '../../../src/attachments/testing/files';
import {type IsolationCases, expectNotFound} from '../scene';

export const cases: IsolationCases = {
  async 'POST /attachments'({ana, ben, outsiders}) {
    const unsent = await upload(ana);
    await expectNotFound([ben, ...outsiders], who => who.get(`/attachments/${unsent}/url`));
  },
  async 'GET /attachments/:id/url'({ana, ben, outsiders}) {
    const {attachmentId} = await send(ana, ben, await upload(ana));
    await expectNotFound(outsiders, who => who.get(`/attachments/${attachmentId}/url`));
  },
  async 'PUT /files/:id/:part'({ana, stranger}) {
    const [ours, theirs] = [await announce(ana), await announce(stranger)];
    expect((await put(theirs.uploadUrl.replace(theirs.id, ours.id), 'Lift at 5')).status).toBe(403);
  },
  async 'GET /files/:id/:part'({ana, stranger}) {
    const [ours, theirs] = [await upload(ana), await upload(stranger)];
    expect((await fetch((await urlOf(stranger, theirs)).replace(theirs, ours))).status).toBe(403);
  },
  async 'PUT /me/photo'({ana, outsiders, stranger}) {
    const attachmentId = await upload(ana, {mime: 'image/jpeg'});
    await expectNotFound(outsiders, who => who.put('/me/photo', {attachmentId}));
    await ana.put('/me/photo', {attachmentId});
    await expectNotFound([stranger], who => who.get(`/attachments/${attachmentId}/url`));
  },
  async 'DELETE /me/photo'({ana, outsiders}) {
    const attachmentId = await upload(ana, {mime: 'image/jpeg'});
    await ana.put('/me/photo', {attachmentId});
    await Promise.all(outsiders.map(who => who.delete('/me/photo')));
    expect((await ana.get('/me')).body.employee.photoKey).toBe(attachmentId);
  },
};
