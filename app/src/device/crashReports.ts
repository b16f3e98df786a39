import Bugsnag, {type Event} from '@bugsnag/expo';

import type {CrashReports} from './types';

const EVERY_KEY = /.*/;

/** An error's message may quote whatever was being handled, so only its class and stack are sent. */
function dropMessages(event: Event): void {
  for (const error of event.errors) {
    // A line of the message such as "at the gate by 10:30" is parsed as a frame.
    error.stacktrace = error.stacktrace.filter(frame => !error.errorMessage.includes(frame.file));
    error.errorMessage = '';
  }
}

/** Without a key, faults go to the phone's own log and nothing leaves it. */
export function createCrashReports(apiKey?: string): CrashReports {
  if (!apiKey) {
    return {report: error => console.error(error)};
  }
  const bugsnag = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    redactedKeys: [EVERY_KEY],
    onError: dropMessages,
    logger: null,
  });
  return {report: error => bugsnag.notify(error instanceof Error ? error : new Error())};
}
