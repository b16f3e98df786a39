import type {Page} from 'playwright-core';
import {afterAll} from 'vitest';

import {demoFiles} from '@earshot/dev/src/demo/documentFiles';
import {pointSourcesAtStandIns} from '@earshot/dev/src/demo/documentSources';
import {seedDemo} from '@earshot/dev/src/demo/seedDemo';
import {documentServers} from '@earshot/dev/src/documentServers/documentServers';
import {serveOnLoopback} from '@earshot/server/src/documentSources/testing/sources';
import type {TestServer} from '@earshot/server/testing/testServer';

import {openChat, tap} from './chats';

/** The demo company's sources, moved to another port as the dev server moves them. */
export async function demoSourcesForThisFile({services}: TestServer): Promise<void> {
  const standIns = await serveOnLoopback(documentServers(demoFiles()));
  afterAll(standIns.stop);
  await seedDemo(services);
  await pointSourcesAtStandIns(services, standIns.url);
}

export async function showSources(phone: Page): Promise<void> {
  await openChat(phone, 'Marek Nowak');
  await tap(phone, 'Attach');
  await tap(phone, /^Document$/);
  await phone.getByRole('button', {name: 'Company drive'}).waitFor();
}

export async function openSignIn(phone: Page, source: string): Promise<Page> {
  const [popup] = await Promise.all([phone.waitForEvent('popup'), tap(phone, source)]);
  await popup.waitForLoadState();
  return popup;
}

export async function signInToSource(phone: Page, source: string): Promise<void> {
  const popup = await openSignIn(phone, source);
  // Playwright's own click can fail when the page closes under it.
  await popup
    .getByRole('link', {name: 'Allow'})
    .evaluate((link: HTMLElement) => void setTimeout(() => link.click()));
  await phone.getByRole('heading', {name: source}).waitFor();
  await phone.getByRole('dialog').waitFor({state: 'detached'});
}
