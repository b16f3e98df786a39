import type {Transaction} from 'sequelize';

import type {Services} from '../services';
import type {CallRecordRow} from './models';

export async function postMissedCall(
  _services: Services,
  _call: CallRecordRow,
  _transaction: Transaction,
): Promise<void> {}
