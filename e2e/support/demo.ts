import {seedDemo} from '@earshot/dev/src/demo/seedDemo';
import {DEMO_STAFF, type DemoPerson} from '@earshot/dev/src/demo/staff';
import {toEmployee} from '@earshot/server/src/employees/toEmployee';
import {type Person, signIn} from '@earshot/server/testing/company';
import type {TestServer} from '@earshot/server/testing/testServer';

/** Signs one of the demo company's people in, seeding the company first if need be. */
export async function demoPerson(server: TestServer, person: DemoPerson): Promise<Person> {
  await seedDemo(server.services);
  const row = await server.services.db.Employee.findOne({
    where: DEMO_STAFF[person],
    rejectOnEmpty: true,
  });
  return signIn(server, toEmployee(row));
}
