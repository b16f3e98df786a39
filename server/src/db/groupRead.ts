import {GroupCommit} from './groupCommit';
import type {Db} from './openDatabase';

interface Question<Row> {
  id: string;
  answer?: Row;
}

/**
 * Makes a look-up by id that shares one query with the others that are waiting, for what every
 * phone asks as a whole site reconnects. Nothing is cached: the query starts after the call.
 * An id that breaks the query fails everyone in it, so pass only ids that have been parsed.
 */
export function groupRead<Row extends {id: string}>(
  read: (db: Db, ids: string[]) => Promise<Row[]>,
): (db: Db, id: string) => Promise<Row | undefined> {
  const queues = new WeakMap<Db, GroupCommit<Question<Row>>>();

  async function answer(db: Db, questions: Question<Row>[]): Promise<void> {
    const rows = await read(db, [...new Set(questions.map(({id}) => id))]);
    const rowsById = new Map(rows.map(row => [row.id, row]));
    questions.forEach(question => (question.answer = rowsById.get(question.id)));
  }

  return async (db, id) => {
    const queue = queues.get(db) ?? new GroupCommit((_key, questions) => answer(db, questions));
    queues.set(db, queue);
    const question: Question<Row> = {id};
    await queue.add('all', [question]);
    return question.answer;
  };
}
