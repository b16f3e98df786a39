import type {Instant} from './fields';

export interface Company {
  id: string;
  /** The company ID that employees type to sign in. */
  code: string;
  name: string;
  /** ISO 3166 code of the country that numbers without a country code belong to. */
  country: string;
  plan: 'free' | 'paid';
  createdAt: Instant;
}

export type Role = 'employee' | 'admin';
export type EmployeeStatus = 'invited' | 'active' | 'deactivated';

export interface Employee {
  id: string;
  companyId: string;
  phoneE164: string;
  fullName: string;
  jobTitle: string | null;
  team: string | null;
  photoKey: string | null;
  role: Role;
  status: EmployeeStatus;
  lastSeenAt: Instant | null;
}

export interface Me {
  employee: Employee;
  company: Company;
}

/** `GET /me` */
export interface MyAccount extends Me {
  /** A number that an administrator has entered, which counts once the employee confirms it. */
  pendingPhoneE164: string | null;
  deletionRequestedAt: Instant | null;
}

export interface AccountServerEvents {
  /** `GET /me` has a new answer. */
  'account.changed': Record<string, never>;
}
