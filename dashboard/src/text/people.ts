import type {Employee} from '@earshot/protocol';

export function jobAndTeam({jobTitle, team}: Pick<Employee, 'jobTitle' | 'team'>): string {
  return [jobTitle, team].filter(Boolean).join(' · ');
}

export function teamsOf(employees: Employee[]): string[] {
  const teams = new Set(employees.flatMap(({team}) => team ?? []));
  return [...teams].sort(new Intl.Collator(undefined, {numeric: true}).compare);
}
