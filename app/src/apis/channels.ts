import {HttpStatusCode} from 'axios';

import {
  type AudioFrame,
  type ChannelTarget,
  type Hearing,
  type MemberChannel,
  type PttChannel,
  type TransmissionsPage,
  decodeAudioFrame,
  unpackRecording,
} from '@earshot/protocol';

import type {Http} from './http';

export async function fetchChannels(http: Http): Promise<MemberChannel[]> {
  const {data} = await http.get<{channels: MemberChannel[]}>('/channels');
  return data.channels;
}

export async function openChannel(http: Http, target: ChannelTarget): Promise<PttChannel> {
  const {data} = await http.post<{channel: PttChannel}>('/channels', target);
  return data.channel;
}

export async function fetchListenerIds(http: Http, channelId: string): Promise<string[]> {
  const {data} = await http.get<{listenerIds: string[]}>(`/channels/${channelId}/listeners`);
  return data.listenerIds;
}

export async function fetchTransmissions(
  http: Http,
  channelId: string,
  before?: string,
): Promise<TransmissionsPage> {
  const path = `/channels/${channelId}/transmissions`;
  const {data} = await http.get<TransmissionsPage>(path, {params: {before}});
  return data;
}

/** Returns null for one that is no longer kept. */
export async function fetchRecording(
  http: Http,
  transmissionId: string,
): Promise<AudioFrame[] | null> {
  const path = `/transmissions/${transmissionId}/recording`;
  const {data, status} = await http.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    validateStatus: code => code === HttpStatusCode.Ok || code === HttpStatusCode.NotFound,
  });
  if (status === HttpStatusCode.NotFound) {
    return null;
  }
  return unpackRecording(new Uint8Array(data)).flatMap(bytes => decodeAudioFrame(bytes) ?? []);
}

export async function fetchHearings(http: Http, transmissionId: string): Promise<Hearing[]> {
  const {data} = await http.get<{hearings: Hearing[]}>(`/transmissions/${transmissionId}/hearings`);
  return data.hearings;
}
