import {companyChangeRequest, signUpCodeRequest, signUpRequest} from '@earshot/protocol';

import {countSignUp, limitingRefusals} from '../auth/addressLimits';
import {setSessionCookie} from '../auth/cookie';
import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import {readJson} from '../http/readJson';
import type {Services} from '../services';
import {changeCompany} from './changeCompany';
import {joinPage} from './joinPage';
import {describeCompany} from './overview';
import {sendSignUpCode, signUp} from './signUp';

export function companiesFeature(services: Services): Feature {
  const requestCode = limitingRefusals(services, async (req, res) => {
    const {phoneE164} = signUpCodeRequest.parse(req.body);
    await countSignUp(services, req);
    await sendSignUpCode(services, phoneE164);
    res.sendStatus(204);
  });

  const startCompany = limitingRefusals(services, async (req, res) => {
    const {token, ...me} = await signUp(services, signUpRequest.parse(req.body));
    setSessionCookie(services, res, token);
    res.json(me);
  });

  return {
    routes({open, admin}) {
      open.post('/companies/code', readJson, requestCode);
      open.post('/companies', readJson, startCompany);
      open.get('/join/:code', (req, res) => {
        const {status, html} = joinPage(req.params.code, services.settings.appLinks);
        res.status(status).send(html);
      });
      admin.get('/overview', async (_req, res) => {
        res.json(await describeCompany(services, callerOf(res)));
      });
      admin.patch('/company', async (req, res) => {
        const change = companyChangeRequest.parse(req.body);
        res.json({company: await changeCompany(services, callerOf(res), change)});
      });
    },
  };
}
