import {z} from 'zod';

import type {Employee, EmployeeStatus} from './accounts';
import {type Instant, nameField, optionalLineField} from './fields';
import {countryField} from './phoneNumber';

const statusField = z.enum(['invited', 'active', 'deactivated']);

const employeeDetails = z.object({
  fullName: nameField,
  /** As typed. Without a country code, it belongs to the company's country. */
  phone: z.string('Enter a mobile number').max(64, 'This number is too long'),
  jobTitle: optionalLineField,
  team: optionalLineField,
});

/**
 * `POST /admin/employees`, answered by `{employee}`. A number in use is refused (409) with
 * `number_taken` or `deactivated_number`, and the `employeeId` of whoever has it.
 */
export const newEmployeeRequest = employeeDetails.extend({
  /** A deactivated employee's number has passed to someone else, who starts with no history. */
  replacesDeactivated: z.boolean().optional(),
});
export type NewEmployee = z.input<typeof newEmployeeRequest>;

/**
 * `PATCH /admin/employees/:id`, answered by `{employee}`. Any status but `deactivated` gives a
 * deactivated employee back the one that they had. Their present number calls off a pending one.
 */
export const employeeChangeRequest = employeeDetails
  .extend({role: z.enum(['employee', 'admin']), status: statusField})
  .partial();
export type EmployeeChange = z.input<typeof employeeChangeRequest>;

export type InvitationState = 'queued' | 'sent' | 'failed';

/** `GET /admin/employees` answers `{employees}`: all of them, by name. */
export interface AdminEmployee extends Employee {
  invitation: {state: InvitationState; at: Instant} | null;
  lockedUntil: Instant | null;
  pendingPhoneE164: string | null;
}

export type StaffCounts = Record<EmployeeStatus, number>;

/** `PATCH /admin/company`, answered by `{company}`. */
export const companyChangeRequest = z.object({name: nameField, country: countryField}).partial();
export type CompanyChange = z.output<typeof companyChangeRequest>;

/** `GET /admin/overview` */
export interface Overview {
  /** The invitation's link. The phone trusts it only at the server's public address. */
  joinUrl: string;
  employees: StaffCounts;
  groups: number;
  channels: number;
  openDeletionRequests: number;
  invitations: {queued: number; failed: number};
  /** Invitations get only part of the budget. The rest of the queue waits for midnight UTC. */
  sms: {sentToday: number; dailyBudget: number; invitationsLeftToday: number};
}

/** `GET /admin/deletion-requests` answers `{requests}`, the open ones first. */
export interface DeletionRequest {
  id: string;
  employeeId: string;
  fullName: string;
  requestedAt: Instant;
  erasedAt: Instant | null;
}

/** The query of `GET /admin/audit`, answered by `AuditPage`. `before` is an entry's id. */
export const auditQuery = z.object({
  before: z
    .string()
    .regex(/^\d{1,18}$/, 'That is not an entry of the audit log')
    .optional(),
});

export interface AuditEntry {
  id: string;
  at: Instant;
  actorName: string;
  summary: string;
}

export interface AuditPage {
  /** Newest first. */
  entries: AuditEntry[];
  hasMore: boolean;
}
