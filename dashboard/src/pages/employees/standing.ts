import {type AdminEmployee, type EmployeeStatus, MINUTE_MS, SECOND_MS} from '@earshot/protocol';

import {timeAgo} from '../../text/times';
import type {Tone} from '../../theme/theme';

const QUICKEST_REFRESH_MS = 2 * SECOND_MS;
const REFRESH_MS_PER_EMPLOYEE = 5;

interface Standing {
  label: string;
  tone: Tone;
  /** The words on the button that sends the invitation again, where it can be. */
  resendLabel?: string;
}

export function standingOf({status, invitation}: AdminEmployee): Standing {
  if (status === 'active') {
    return {label: 'Active', tone: 'live'};
  }
  if (status === 'deactivated') {
    return {label: 'Deactivated', tone: 'neutral'};
  }
  switch (invitation?.state) {
    case 'queued':
      return {label: 'SMS queued', tone: 'info'};
    case 'failed':
      return {label: 'SMS not sent', tone: 'danger', resendLabel: 'Try again'};
    case 'sent':
      return {label: `Invited ${timeAgo(invitation.at)}`, tone: 'waiting', resendLabel: 'Resend'};
    default:
      return {label: 'Invited', tone: 'waiting', resendLabel: 'Resend'};
  }
}

interface Filter {
  value: string;
  label: string;
  employees: AdminEmployee[];
}

/** The filter for failed invitations is offered only while there are some, or it is in use. */
export function filtersOf(employees: AdminEmployee[], inUse: string): Filter[] {
  const withStatus = (status: EmployeeStatus): AdminEmployee[] =>
    employees.filter(employee => employee.status === status);
  const unsent = withStatus('invited').filter(({invitation}) => invitation?.state === 'failed');
  const filters = [
    {value: 'all', label: 'All', employees},
    {value: 'active', label: 'Active', employees: withStatus('active')},
    {value: 'invited', label: 'Invited', employees: withStatus('invited')},
    {value: 'deactivated', label: 'Deactivated', employees: withStatus('deactivated')},
  ];
  if (unsent.length > 0 || inUse === 'unsent') {
    filters.push({value: 'unsent', label: 'SMS not sent', employees: unsent});
  }
  return filters;
}

/** Follows invitations closely while some are queued, and less so the longer the list is to fetch. */
export function refreshIntervalMs(employees: AdminEmployee[]): number {
  const isSending = employees.some(
    ({status, invitation}) => status === 'invited' && invitation?.state === 'queued',
  );
  return (isSending ? QUICKEST_REFRESH_MS : MINUTE_MS) + employees.length * REFRESH_MS_PER_EMPLOYEE;
}
