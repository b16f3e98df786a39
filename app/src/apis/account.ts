import type {CodeSent, Device, MyAccount} from '@earshot/protocol';

import type {Http} from './http';

export async function fetchMe(http: Http): Promise<MyAccount> {
  return (await http.get<MyAccount>('/me')).data;
}

export async function endSession(http: Http): Promise<void> {
  await http.post('/auth/sign-out');
}

export async function fetchDevices(http: Http): Promise<Device[]> {
  return (await http.get<{devices: Device[]}>('/me/devices')).data.devices;
}

export async function signOutDevice(http: Http, deviceId: string): Promise<void> {
  await http.delete(`/me/devices/${deviceId}`);
}

export async function requestDeletion(http: Http): Promise<void> {
  await http.post('/me/deletion-request');
}

export async function requestNewNumberCode(http: Http): Promise<CodeSent> {
  return (await http.post<CodeSent>('/me/new-number/code')).data;
}

export async function confirmNewNumber(http: Http, code: string): Promise<void> {
  await http.post('/me/new-number/confirm', {code});
}

export async function declineNewNumber(http: Http): Promise<void> {
  await http.delete('/me/new-number');
}
