import {Refusal} from '../refusal';

/** Not a 401, which would say that the employee's Earshot session has ended. */
export class SignInNeeded extends Refusal {
  constructor() {
    super(409, 'source_sign_in', 'Sign in to this source again to see your files');
  }
}

export function unreachable(): Refusal {
  return new Refusal(502, 'source_unreachable', 'This source is not answering. Try again later.');
}

export function misconfigured(): Refusal {
  return new Refusal(
    502,
    'source_misconfigured',
    'This source gave an answer that Earshot cannot use. Ask your administrator to check its settings.',
  );
}

export function addressRefused(): Refusal {
  return new Refusal(
    502,
    'source_address_refused',
    'This source is on a private or unencrypted address. Whoever runs your Earshot server has to allow it first.',
  );
}

export function isTemporaryFailure(status: number): boolean {
  return status === 429 || status >= 500;
}

/** WebDAV, CMIS and bearer tokens all report by HTTP status, and agree on these. */
export function refusalForStatus(status: number): Refusal {
  switch (status) {
    case 401:
      return new SignInNeeded();
    case 403:
      return new Refusal(403, 'source_forbidden', 'Your account at this source may not open this');
    case 404:
    case 410:
      return new Refusal(404, 'source_missing', 'This has been moved or deleted');
    case 409:
    case 423:
      return new Refusal(409, 'source_conflict', 'This file is locked or has no content');
    default:
      return isTemporaryFailure(status) ? unreachable() : misconfigured();
  }
}
