import type {Employee} from '@earshot/protocol';

export function teamsOf(employees: Employee[]): string[] {
  const teams = new Set(employees.flatMap(({team}) => team ?? []));
  return [...teams].sort(new Intl.Collator(undefined, {numeric: true}).compare);
}
