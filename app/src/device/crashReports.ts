import type {CrashReports} from './types';

export function createCrashReports(): CrashReports {
  return {report: error => console.error(error)};
}
