import type {Router} from 'express';

import {
  confirmNumberRequest,
  employeeChangeRequest,
  idField,
  newEmployeeRequest,
} from '@earshot/protocol';

import {describeCaller} from '../auth/describeCaller';
import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {changeEmployee} from './changeEmployee';
import {inviteEmployee} from './inviteEmployees';
import {listColleagues, listStaff} from './listEmployees';
import {listDevicesOf, resendInvitation, signOutDeviceOf, unlockEmployee} from './manageAccess';
import {confirmNewNumber, declineNewNumber, sendNewNumberCode} from './numberChange';

function addEmployeeRoutes(services: Services, signedIn: Router): void {
  signedIn.get('/employees', async (_req, res) => {
    res.json({employees: await listColleagues(services, callerOf(res))});
  });
  signedIn.post('/me/new-number/code', async (_req, res) => {
    res.json(await sendNewNumberCode(services, callerOf(res)));
  });
  signedIn.post('/me/new-number/confirm', async (req, res) => {
    await confirmNewNumber(services, callerOf(res), confirmNumberRequest.parse(req.body).code);
    res.json(await describeCaller(services, callerOf(res)));
  });
  signedIn.delete('/me/new-number', async (_req, res) => {
    await declineNewNumber(services, callerOf(res));
    res.json(await describeCaller(services, callerOf(res)));
  });
}

function addAdminRoutes(services: Services, admin: Router): void {
  admin.get('/employees', async (_req, res) => {
    res.json({employees: await listStaff(services, callerOf(res))});
  });
  admin.post('/employees', async (req, res) => {
    const person = newEmployeeRequest.parse(req.body);
    res.json({employee: await inviteEmployee(services, callerOf(res), person)});
  });
  admin.patch('/employees/:id', async (req, res) => {
    const id = idField.parse(req.params.id);
    const change = employeeChangeRequest.parse(req.body);
    res.json({employee: await changeEmployee(services, callerOf(res), id, change)});
  });
  admin.post('/employees/:id/resend', async (req, res) => {
    await resendInvitation(services, callerOf(res), idField.parse(req.params.id));
    res.sendStatus(204);
  });
  admin.post('/employees/:id/unlock', async (req, res) => {
    await unlockEmployee(services, callerOf(res), idField.parse(req.params.id));
    res.sendStatus(204);
  });
  admin.get('/employees/:id/devices', async (req, res) => {
    res.json({devices: await listDevicesOf(services, callerOf(res), idField.parse(req.params.id))});
  });
  admin.delete('/employees/:id/devices/:deviceId', async (req, res) => {
    const {id, deviceId} = req.params;
    await signOutDeviceOf(services, callerOf(res), idField.parse(id), idField.parse(deviceId));
    res.sendStatus(204);
  });
}

export function employeesFeature(services: Services): Feature {
  return {
    routes({signedIn, admin}) {
      addEmployeeRoutes(services, signedIn);
      addAdminRoutes(services, admin);
    },
  };
}
