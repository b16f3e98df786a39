import {companyCodeField} from '@earshot/protocol';

const APP_LINK = 'earshot://join/';

/** The company ID in an invitation to this app's server, or null for any other link or text. */
export function companyCodeIn(link: string, serverUrl: string): string | null {
  const text = link.trim().toLowerCase();
  const start = [APP_LINK, `${serverUrl}/join/`].find(each => text.startsWith(each));
  if (!start) {
    return null;
  }
  const [code] = text.slice(start.length).split(/[/?#]/);
  return companyCodeField.safeParse(code).data ?? null;
}
