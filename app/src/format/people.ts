import type {Employee} from '@earshot/protocol';

/** "Crane operator · Quay 4" */
export function jobAndTeam({jobTitle, team}: Pick<Employee, 'jobTitle' | 'team'>): string {
  return [jobTitle, team].filter(Boolean).join(' · ');
}

export function firstName(fullName: string): string {
  return fullName.replace(/ .*/, '');
}

/** "18 members" */
export function memberCount(count: number): string {
  return count === 1 ? '1 member' : `${count} members`;
}
