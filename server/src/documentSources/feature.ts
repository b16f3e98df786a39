import type {Response, Router} from 'express';

import {
  SOURCE_RETURN_URL,
  copyRequest,
  folderQuery,
  idField,
  sourceSettings,
  sourceSignInAnswer,
} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {copyFile, listFolder} from './browse';
import {type Account, forgetCredential} from './credentials';
import {findSource, findSources, listSourcesFor, toAdminSource} from './findSources';
import {addSource, changeSource, deleteSource} from './manageSources';
import {CALLBACK_PATH, finishSignIn, redirectUriOf, startSignIn} from './signIn';

function addEmployeeRoutes(services: Services, router: Router): void {
  async function accountAt(sourceId: string, res: Response): Promise<Account> {
    const caller = callerOf(res);
    const source = await findSource(services, caller, idField.parse(sourceId));
    return {source, employeeId: caller.employeeId};
  }

  router.get('/document-sources', async (_req, res) => {
    res.json({sources: await listSourcesFor(services, callerOf(res))});
  });

  router.post('/document-sources/:id/sign-in', async (req, res) => {
    res.json({url: await startSignIn(services, await accountAt(req.params.id, res))});
  });

  router.put('/document-sources/:id/sign-in', async (req, res) => {
    const account = await accountAt(req.params.id, res);
    const {returnedUrl} = sourceSignInAnswer.parse(req.body);
    res.json({isSignedIn: await finishSignIn(services, account, returnedUrl)});
  });

  router.delete('/document-sources/:id/sign-in', async (req, res) => {
    await forgetCredential(services, await accountAt(req.params.id, res));
    res.sendStatus(204);
  });

  router.get('/document-sources/:id/entries', async (req, res) => {
    const account = await accountAt(req.params.id, res);
    res.json(await listFolder(services, account, folderQuery.parse(req.query)));
  });

  router.post('/document-sources/:id/copies', async (req, res) => {
    const account = await accountAt(req.params.id, res);
    const {fileId} = copyRequest.parse(req.body);
    res.status(201).json(await copyFile(services, callerOf(res), account, fileId));
  });
}

function addAdminRoutes(services: Services, router: Router): void {
  router.get('/document-sources', async (_req, res) => {
    const sources = await findSources(services, callerOf(res));
    res.json({sources: sources.map(toAdminSource), redirectUri: redirectUriOf(services)});
  });

  router.post('/document-sources', async (req, res) => {
    const source = await addSource(services, callerOf(res), sourceSettings.parse(req.body));
    res.status(201).json({source: toAdminSource(source)});
  });

  router.put('/document-sources/:id', async (req, res) => {
    const id = idField.parse(req.params.id);
    const source = await changeSource(services, callerOf(res), id, sourceSettings.parse(req.body));
    res.json({source: toAdminSource(source)});
  });

  router.delete('/document-sources/:id', async (req, res) => {
    await deleteSource(services, callerOf(res), idField.parse(req.params.id));
    res.sendStatus(204);
  });
}

export function documentSourcesFeature(services: Services): Feature {
  return {
    routes({open, signedIn, admin}) {
      // A browser has no session, so the answer is passed to the app, which brings it back with one.
      open.get(CALLBACK_PATH, (req, res) => {
        res.redirect(SOURCE_RETURN_URL + new URL(req.url, services.settings.publicUrl).search);
      });
      addEmployeeRoutes(services, signedIn);
      addAdminRoutes(services, admin);
    },
  };
}
