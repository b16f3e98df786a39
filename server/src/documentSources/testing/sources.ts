import express, {type RequestHandler, Router} from 'express';
import http from 'node:http';

import {documentServers, standInSettings} from '@earshot/dev/src/documentServers/documentServers';
import type {Files} from '@earshot/dev/src/documentServers/files';
import {OAuthServer} from '@earshot/dev/src/documentServers/oauthServer';
import type {SourceEntry, SourceSettings} from '@earshot/protocol';

import type {Answer, HttpClient} from '../../../testing/httpClient';
import {listen} from '../../listen';

const LIFT_PLANS = {'/Plans/Berth 4.txt': 'Lift at 9', '/Rota.txt': 'Ana on days'};

export async function serveOnLoopback(handler: RequestHandler, host = '127.0.0.1') {
  const heard = {connections: 0, authorizations: [] as (string | undefined)[]};
  const server = http
    .createServer(express().use(handler))
    .on('connection', () => (heard.connections += 1))
    .on('request', ({headers}) => heard.authorizations.push(headers.authorization));
  const url = `http://${host}:${await listen(server, host, 0)}`;
  return {url, heard, stop: () => server.close().closeAllConnections()};
}

/** Both kinds of source, holding the same files. A route added to `ahead` answers in their place. */
export async function startStandIns(texts: Record<string, string> = LIFT_PLANS) {
  const files: Files = new Map(
    Object.entries(texts).map(([path, text]) => [
      path,
      {mime: 'text/plain', content: Buffer.from(text)},
    ]),
  );
  const oauth = new OAuthServer();
  const ahead = Router();
  const served = await serveOnLoopback(
    Router().use(ahead, documentServers({webdav: files, cmis: files}, oauth)),
  );
  return {...served, files, oauth, ahead};
}

export function manyNotes(count: number): Record<string, string> {
  return Object.fromEntries(
    Array.from({length: count}, (_, index) => [`/Note ${100 + index}.txt`, 'Noted']),
  );
}

/** Returns the source's path, such as `/document-sources/<id>`. */
export async function addSourceAt(
  admin: HttpClient,
  origin: string,
  settings: Partial<SourceSettings> = {},
): Promise<string> {
  const {body} = await admin.post('/admin/document-sources', {
    ...standInSettings(origin, settings.kind ?? 'webdav'),
    ...settings,
  });
  return `/document-sources/${body.source.id}`;
}

/** Does what a person does in the browser sheet, and returns the address that closes it. */
export async function chooseOnPage(pageUrl: string, choice: 'Allow' | 'Deny'): Promise<string> {
  const page = await (await fetch(pageUrl)).text();
  const link = page.match(new RegExp(`href="(.*)">${choice}`))![1]!;
  return (await fetch(link, {redirect: 'manual'})).headers.get('Location')!;
}

export async function visitSignIn(
  person: HttpClient,
  source: string,
  choice: 'Allow' | 'Deny' = 'Allow',
) {
  const {body} = await person.post(`${source}/sign-in`);
  return {returnedUrl: await chooseOnPage(body.url, choice)};
}

export async function signInTo(person: HttpClient, source: string): Promise<Answer> {
  return person.put(`${source}/sign-in`, await visitSignIn(person, source));
}

export function namesIn({body}: Answer): string[] {
  return body.entries.map((entry: SourceEntry) => entry.name);
}

export function codeOf({body}: Answer): string | undefined {
  return body.error?.code;
}
