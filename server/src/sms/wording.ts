import {CODE_LIFETIME_MS, type Company, MINUTE_MS} from '@earshot/protocol';

/** Each further part of an SMS is paid for, and anyone may name a company. */
const MAX_COMPANY_NAME_CHARACTERS = 40;

function shortened(name: string): string {
  const characters = [...name];
  return characters.length > MAX_COMPANY_NAME_CHARACTERS
    ? `${characters.slice(0, MAX_COMPANY_NAME_CHARACTERS).join('')}...`
    : name;
}

export function joinUrl(publicUrl: string, companyCode: string): string {
  return `${publicUrl}/join/${companyCode}`;
}

export function invitationText(
  {name, code}: Pick<Company, 'name' | 'code'>,
  publicUrl: string,
): string {
  return `${shortened(name)} invited you to Earshot. Your company ID is ${code}. ${joinUrl(publicUrl, code)}`;
}

export function codeText(code: string): string {
  return `Your Earshot code is ${code}. It works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. Tell it to no one, not even your administrator.`;
}
