import type {Employee} from './accounts';

/** "Crane operator · Quay 4" */
export function jobAndTeam({jobTitle, team}: Pick<Employee, 'jobTitle' | 'team'>): string {
  return [jobTitle, team].filter(Boolean).join(' · ');
}
