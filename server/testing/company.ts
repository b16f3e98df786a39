import {randomUUID} from 'node:crypto';
import type {CreationAttributes} from 'sequelize';

import type {Company, Employee} from '@earshot/protocol';

import {startSession} from '../src/auth/sessions';
import {toCompany} from '../src/companies/toCompany';
import type {EmployeeRow} from '../src/employees/models';
import {toEmployee} from '../src/employees/toEmployee';
import {HttpClient} from './httpClient';
import type {TestNode} from './testNode';
import {type Reachable, TestSocket} from './testSocket';

const NAMES = ['Ana Costa', 'Ben Okoro', 'Cleo Park', 'Dev Patel', 'Eli Stone', 'Fay Wong'];
let numbersUsed = 0;

export function unusedPhoneNumber(): string {
  numbersUsed += 1;
  return `+447400${String(200_000 + numbersUsed)}`;
}

/** An employee who is signed in on one device. */
export class Person extends HttpClient {
  readonly id: string;

  constructor(
    private readonly server: TestNode,
    readonly employee: Employee,
    token: string,
  ) {
    super(server.url, token);
    this.id = employee.id;
  }

  connect(node: Reachable = this.server): Promise<TestSocket> {
    return TestSocket.signIn(node, this.token!);
  }

  onAnotherPhone(): Promise<Person> {
    return signIn(this.server, this.employee);
  }
}

export async function signIn(server: TestNode, employee: Employee): Promise<Person> {
  const token = await startSession(server.services, {employeeId: employee.id, deviceName: null});
  return new Person(server, employee, token);
}

export async function addEmployee(
  server: TestNode,
  company: Company,
  details: Partial<CreationAttributes<EmployeeRow>> = {},
): Promise<Employee> {
  const row = await server.services.db.Employee.create({
    companyId: company.id,
    phoneE164: unusedPhoneNumber(),
    fullName: 'Gus Newcomer',
    status: 'active',
    ...details,
  });
  return toEmployee(row);
}

export interface TestCompany {
  company: Company;
  admin: Person;
  /** Ana Costa, Ben Okoro, Cleo Park, Dev Patel and so on. The administrator is not among them. */
  people: Person[];
}

export async function companyOf(server: TestNode, size: number): Promise<TestCompany> {
  const {db, keys, clock} = server.services;
  const id = randomUUID();
  const company = toCompany(
    await db.Company.create({
      id,
      code: `CO${id.slice(0, 8).toUpperCase()}`,
      name: 'Northgate Freight',
      country: 'GB',
      wrappedKey: keys.newWrappedKey(id),
      createdAt: new Date(clock.now()),
    }),
  );
  const hire = async (details: Partial<CreationAttributes<EmployeeRow>>) =>
    signIn(server, await addEmployee(server, company, details));

  const admin = await hire({fullName: 'Rosa Marin', role: 'admin'});
  const people = await Promise.all(
    Array.from({length: size}, (_, index) => hire({fullName: NAMES[index] ?? `Worker ${index}`})),
  );
  return {company, admin, people};
}
