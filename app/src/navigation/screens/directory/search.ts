import {type BusinessGroup, type Employee, foldForSearch} from '@earshot/protocol';

/** Folding 10,000 people costs far more than searching them, so each record is folded once. */
const foldedEmployees = new WeakMap<Employee, string>();

function foldEmployee(employee: Employee): string {
  const {fullName, jobTitle, team} = employee;
  const folded =
    foldedEmployees.get(employee) ?? foldForSearch([fullName, jobTitle, team].join(' '));
  foldedEmployees.set(employee, folded);
  return folded;
}

/** The items that hold every word of the query, in any order. */
export function filterByWords<Item>(
  items: Item[],
  query: string,
  foldedTextOf: (item: Item) => string,
): Item[] {
  const words = foldForSearch(query).split(' ').filter(Boolean);
  return items.filter(item => words.every(word => foldedTextOf(item).includes(word)));
}

export function searchEmployees(employees: Employee[], query: string): Employee[] {
  return filterByWords(employees, query, foldEmployee);
}

export function searchGroups(groups: BusinessGroup[], query: string): BusinessGroup[] {
  return filterByWords(groups, query, group => foldForSearch(group.name));
}
