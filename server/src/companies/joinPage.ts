import {companyCodeField} from '@earshot/protocol';

import type {AppLinks} from '../settings/settings';

const STYLE = `
  :root { color-scheme: light dark; --ground: #f6edff; --card: #fff; --ink: #17181b; --slate: #586885; --accent: #c2207b }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #121317; --card: #1f2128; --ink: #f2f3f7; --slate: #a3aec4; --accent: #f08cc4 }
  }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: var(--ground);
    color: var(--ink); font: 1rem/1.5 Inter, system-ui, sans-serif; text-align: center }
  main { box-sizing: border-box; width: 100%; max-width: 26rem; padding: 24px; overflow-wrap: anywhere }
  header { color: var(--accent); font-size: 1.25rem; font-weight: 700 }
  h1 { margin: 8px 0 24px; font-size: 1.75rem; line-height: 1.2 }
  p { margin: 16px 0; color: var(--slate) }
  .card { padding: 20px 12px; border-radius: 18px; background: var(--card) }
  .card strong { display: block; color: var(--ink); font-size: 1.75rem; letter-spacing: .08em;
    -webkit-user-select: all; user-select: all }
  a { display: block; padding: 15px; border-radius: 16px; background: var(--ink); color: var(--card);
    font-weight: 600; text-decoration: none }
  a.install { margin-top: 10px; background: var(--card); color: var(--ink) }
  a:active { opacity: .8 }
`;

function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <link rel="icon" href="data:,">
  <title>${title} · Earshot</title>
  <style>${STYLE}</style>
  <main><header>Earshot</header><h1>${title}</h1>${content}</main>
</html>`;
}

function installLink(phone: string, url?: string): string {
  return url ? `<a class="install" href="${new URL(url).href}">Get it for ${phone}</a>` : '';
}

function howToInstall({ios, android}: AppLinks): string {
  const links = installLink('iPhone', ios) + installLink('Android', android);
  return links
    ? `<p>No Earshot on this phone yet? Install it, then come back here.</p>${links}`
    : '<p>No Earshot on this phone yet? Your administrator can tell you where to get it.</p>';
}

/**
 * Where an invitation's link leads. It looks nothing up, so it tells a stranger nothing, and all
 * that it repeats is an ID of letters and digits, so nothing needs escaping.
 */
export function joinPage(codeInLink: string, appLinks: AppLinks): {status: number; html: string} {
  const code = companyCodeField.safeParse(codeInLink).data;
  if (!code) {
    const advice = '<p>Open Earshot and type the company ID from your invitation.</p>';
    return {status: 404, html: page('This link is incomplete', advice)};
  }
  const invitation = `
    <p class="card">Your company ID <strong>${code}</strong></p>
    <a href="earshot://join/${code}">Open in Earshot</a>
    <p>Then sign in with the mobile number that your company invited.</p>
    ${howToInstall(appLinks)}`;
  return {status: 200, html: page('Join your team', invitation)};
}
