import Bugsnag from '@bugsnag/expo';

import {createCrashReports} from './crashReports';
import type {CrashReports} from './types';

// Bugsnag's own client runs, up to the request that it would make.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('does not start Bugsnag without a key', () => {
  createCrashReports(undefined);

  expect(Bugsnag.isStarted()).toBe(false);
});

describe('with a key', () => {
  let crashReports: CrashReports;
  let onRequest: (body: string) => void;

  function bodySentFor(error: unknown): Promise<string> {
    return new Promise(resolve => {
      onRequest = resolve;
      crashReports.report(error);
    });
  }

  beforeAll(() => {
    globalThis.fetch = async (_url, request) => {
      onRequest(String(request?.body));
      return new Response();
    };
    jest.spyOn(console, 'info').mockImplementation();
    crashReports = createCrashReports('0123456789abcdef0123456789abcdef');
  });

  it('says what kind of error it was, and where', async () => {
    const {events} = JSON.parse(await bodySentFor(new RangeError('Too far')));

    expect(events[0].exceptions[0]).toMatchObject({
      errorClass: 'RangeError',
      stacktrace: expect.arrayContaining([expect.objectContaining({file: __filename})]),
    });
  });

  describe.each([
    ['message text', 'Meet me\n at the north gate by 10:05', 'north gate'],
    ['phone number', '+447400123456', '7400123456'],
    ['token', 'Bearer q1w2e3r4t5y6', 'q1w2e3r4t5y6'],
  ])('a %s', (_kind, secret, telltale) => {
    it.each([
      ["an error's message", () => new Error(`Could not store ${secret}`)],
      ["an error's cause", () => new Error('Failed', {cause: new Error(secret)})],
      ['a cause that is no error', () => new Error('Failed', {cause: {request: {body: secret}}})],
      ['a cause that is plain text', () => new Error('Failed', {cause: secret})],
      ["an error's fields", () => Object.assign(new Error('Failed'), {config: {data: secret}})],
      ['a thrown object', () => ({body: secret})],
    ])('is not sent from %s', async (_place, makeError) => {
      expect(await bodySentFor(makeError())).not.toContain(telltale);
    });

    it('is not sent from the console', async () => {
      console.info(secret);

      expect(await bodySentFor(new Error('Failed'))).not.toContain(telltale);
    });
  });
});
