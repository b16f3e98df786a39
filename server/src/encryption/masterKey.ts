import type {CompanyRow} from '../companies/models';
import type {Db} from '../db/openDatabase';
import {SetupProblem} from '../setupProblem';
import {unwrapKey, wrapKey} from './keyring';

const WRONG_KEY = 'MASTER_KEY is not the key that this database was encrypted with.';

/** Null if another master key wrapped it. */
function keyOf({id, wrappedKey}: CompanyRow, masterKey: Buffer): Buffer | null {
  try {
    return unwrapKey(masterKey, id, wrappedKey);
  } catch {
    return null;
  }
}

/** A server with the wrong key would read nothing, and would wrap new companies' keys with it. */
export async function checkMasterKey(db: Db, masterKey: Buffer): Promise<void> {
  const companies = await db.Company.findAll({attributes: ['id', 'wrappedKey']});
  if (!companies.every(company => keyOf(company, masterKey))) {
    throw new SetupProblem(WRONG_KEY);
  }
}

/** Wraps every company's key anew, all or none, and answers how many. Running it again is harmless. */
export function rotateMasterKey(db: Db, oldKey: Buffer, newKey: Buffer): Promise<number> {
  return db.transaction(async transaction => {
    const companies = await db.Company.findAll({transaction, lock: true});
    const pending = companies.filter(company => !keyOf(company, newKey));
    for (const company of pending) {
      const key = keyOf(company, oldKey);
      if (!key) {
        throw new SetupProblem(WRONG_KEY);
      }
      await company.update({wrappedKey: wrapKey(newKey, company.id, key)}, {transaction});
    }
    return pending.length;
  });
}
