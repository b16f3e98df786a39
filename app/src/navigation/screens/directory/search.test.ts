import type {Employee} from '@earshot/protocol';

import {searchEmployees} from './search';

const STAFF = [
  {fullName: 'Darío Peña', jobTitle: 'Signaller', team: 'Quay 4'},
  {fullName: 'Marek Nowak', jobTitle: 'Crane operator', team: 'Quay 4'},
  {fullName: 'Mei Lin', jobTitle: null, team: null},
] as Employee[];

it.each([
  ['a name without its accents', 'PENA', ['Darío Peña']],
  ['a job title', 'crane', ['Marek Nowak']],
  ['a team', 'quay 4', ['Darío Peña', 'Marek Nowak']],
  ['words from several fields, in any order', ' quay  marek ', ['Marek Nowak']],
  ['nothing in a field that is empty', 'null', []],
])('finds %s', (_, query, names) => {
  expect(searchEmployees(STAFF, query).map(employee => employee.fullName)).toEqual(names);
});
