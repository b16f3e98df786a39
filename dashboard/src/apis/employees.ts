import {queryOptions} from '@tanstack/react-query';

import type {AdminEmployee, Device, Employee, EmployeeChange, NewEmployee} from '@earshot/protocol';

import {http, refusalOf} from './http';

export const employeesQuery = queryOptions({
  queryKey: ['employees'],
  queryFn: async () =>
    (await http.get<{employees: AdminEmployee[]}>('/admin/employees')).data.employees,
});

export async function fetchEmployeesCsv(): Promise<Blob> {
  return (await http.get<Blob>('/admin/employees/export', {responseType: 'blob'})).data;
}

export async function inviteEmployee(person: NewEmployee): Promise<Employee> {
  return (await http.post<{employee: Employee}>('/admin/employees', person)).data.employee;
}

/** Whose number it is, when an invitation was refused because they are deactivated. */
export function deactivatedOwnerOf(error: unknown): string | undefined {
  const refusal = refusalOf(error);
  return refusal?.code === 'deactivated_number' ? String(refusal.employeeId) : undefined;
}

export async function changeEmployee(id: string, change: EmployeeChange): Promise<Employee> {
  return (await http.patch<{employee: Employee}>(`/admin/employees/${id}`, change)).data.employee;
}

export function reactivateEmployee(id: string): Promise<Employee> {
  return changeEmployee(id, {status: 'active'});
}

export async function resendInvitation(id: string): Promise<void> {
  await http.post(`/admin/employees/${id}/resend`);
}

export async function unlockEmployee(id: string): Promise<void> {
  await http.post(`/admin/employees/${id}/unlock`);
}

export async function fetchDevices(id: string): Promise<Device[]> {
  return (await http.get<{devices: Device[]}>(`/admin/employees/${id}/devices`)).data.devices;
}

export async function signOutDevice(id: string, deviceId: string): Promise<void> {
  await http.delete(`/admin/employees/${id}/devices/${deviceId}`);
}
