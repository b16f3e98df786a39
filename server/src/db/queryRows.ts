import {QueryTypes, type Transaction} from 'sequelize';

import type {Db} from './openDatabase';

/**
 * Runs SQL that names its values as `$name`, and returns its rows. A bigint arrives as a
 * string, so select one `::float8` to get a number.
 */
export function queryRows<Row extends object>(
  db: Db,
  sql: string,
  bind: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Row[]> {
  return db.sequelize.query<Row>(sql, {bind, transaction, type: QueryTypes.SELECT});
}
