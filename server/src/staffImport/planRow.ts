import type {Employee, ImportedPerson, StaffChanges, StaffPreviewRow} from '@earshot/protocol';

const DETAILS = ['fullName', 'jobTitle', 'team'] as const;

export type KnownEmployee = Pick<Employee, 'id' | 'status' | (typeof DETAILS)[number]>;
type RowPlan = Pick<StaffPreviewRow, 'outcome' | 'changes' | 'staysDeactivated'>;

/** What importing a person does, given who has their number today. An empty cell erases nothing. */
export function planRow(person: Omit<ImportedPerson, 'phoneE164'>, known?: KnownEmployee): RowPlan {
  if (!known) {
    return {outcome: 'invite'};
  }
  if (known.status === 'deactivated') {
    return {outcome: 'unchanged', staysDeactivated: true};
  }
  const changes: StaffChanges = {};
  for (const detail of DETAILS) {
    const value = person[detail];
    if (value && value !== known[detail]) {
      changes[detail] = value;
    }
  }
  return Object.keys(changes).length > 0 ? {outcome: 'update', changes} : {outcome: 'unchanged'};
}
