import type {Attributes} from 'sequelize';

import type {Employee} from '@earshot/protocol';

import type {EmployeeRow} from './models';

export function toEmployee(row: Attributes<EmployeeRow>): Employee {
  return {
    id: row.id,
    companyId: row.companyId,
    phoneE164: row.phoneE164,
    fullName: row.fullName,
    jobTitle: row.jobTitle,
    team: row.team,
    photoKey: row.photoKey,
    role: row.role,
    status: row.status,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
  };
}
