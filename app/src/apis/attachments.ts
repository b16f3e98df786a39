import type {AttachmentUrls, NewAttachment, NewAttachmentRequest} from '@earshot/protocol';

import type {Http} from './http';

export async function createAttachment(
  http: Http,
  request: NewAttachmentRequest,
): Promise<NewAttachment> {
  return (await http.post<NewAttachment>('/attachments', request)).data;
}

export async function fetchAttachmentUrls(http: Http, id: string): Promise<AttachmentUrls> {
  return (await http.get<AttachmentUrls>(`/attachments/${id}/url`)).data;
}

export async function setProfilePhoto(http: Http, attachmentId: string): Promise<void> {
  await http.put('/me/photo', {attachmentId});
}

export async function removeProfilePhoto(http: Http): Promise<void> {
  await http.delete('/me/photo');
}
