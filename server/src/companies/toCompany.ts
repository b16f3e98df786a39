import type {Company} from '@earshot/protocol';

import type {CompanyRow} from './models';

export function toCompany({id, code, name, country, plan, createdAt}: CompanyRow): Company {
  return {id, code, name, country, plan, createdAt: createdAt.toISOString()};
}
