import {DEMO_COMPANY_CODE, DEMO_SIGN_IN_CODE, demoPhoneNumber} from './demo/logins';
import {DEMO_STAFF} from './demo/staff';

const LOGINS_SHOWN = 4;

/** Prints where everything is, and how to get in. */
export function announce(addresses: Record<string, string>): void {
  const places = Object.entries(addresses).map(([name, url]) => `  ${name.padEnd(16)}${url}`);
  const logins = Object.values(DEMO_STAFF)
    .slice(0, LOGINS_SHOWN)
    .map(
      ({fullName}, index) =>
        `  ${demoPhoneNumber(index).padEnd(16)}${fullName}${index === 0 ? ' (administrator)' : ''}`,
    );
  console.log(`
Earshot is running. Ctrl-C stops it.

${places.join('\n')}

Sign in with company ID ${DEMO_COMPANY_CODE}, one of these numbers and the code ${DEMO_SIGN_IN_CODE}:

${logins.join('\n')}
`);
}

export function announceToPhone(metroUrl: string): void {
  console.log(`On the phone, open the development build and enter ${metroUrl}
Until you stop Earshot, anyone on this network can use these logins.
`);
}
