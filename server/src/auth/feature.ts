import {HOUR_MS, idField, signInCodeRequest, signInRequest} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import {readJson} from '../http/readJson';
import type {Services} from '../services';
import {limitingRefusals} from './addressLimits';
import {forgetOldCodes} from './codes';
import {clearSessionCookie, setSessionCookie} from './cookie';
import {describeCaller} from './describeCaller';
import {listDevices, signOutOwnDevice} from './devices';
import {sendSignInCode, signIn} from './signIn';

export function authFeature(services: Services): Feature {
  const requestCode = limitingRefusals(services, async (req, res) => {
    res.json(await sendSignInCode(services, signInCodeRequest.parse(req.body)));
  });

  const verifyCode = limitingRefusals(services, async (req, res) => {
    const request = signInRequest.parse(req.body);
    const {token, ...me} = await signIn(services, request);
    if (request.cookie) {
      setSessionCookie(services, res, token);
      res.json(me);
    } else {
      res.json({token, ...me});
    }
  });

  return {
    routes({open, signedIn}) {
      open.post('/auth/code', readJson, requestCode);
      open.post('/auth/verify', readJson, verifyCode);
      signedIn.post('/auth/sign-out', async (_req, res) => {
        const caller = callerOf(res);
        await signOutOwnDevice(services, caller, caller.sessionId);
        clearSessionCookie(services, res);
        res.sendStatus(204);
      });
      signedIn.get('/me', async (_req, res) => {
        res.json(await describeCaller(services, callerOf(res)));
      });
      signedIn.get('/me/devices', async (_req, res) => {
        const caller = callerOf(res);
        res.json({devices: await listDevices(services, caller, caller.employeeId)});
      });
      signedIn.delete('/me/devices/:id', async (req, res) => {
        await signOutOwnDevice(services, callerOf(res), idField.parse(req.params.id));
        res.sendStatus(204);
      });
    },
    sweeps: [{name: 'codes', everyMs: HOUR_MS, run: () => forgetOldCodes(services)}],
  };
}
