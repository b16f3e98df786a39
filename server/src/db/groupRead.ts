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
export function groupRead<Row extends {id: string}, Source extends object = Db>(
  read: (source: Source, ids: string[]) => Promise<Row[]>,
): (source: Source, id: string) => Promise<Row | undefined> {
  const queues = new WeakMap<Source, GroupCommit<Question<Row>>>();

  async function answer(source: Source, questions: Question<Row>[]): Promise<void> {
    const rows = await read(source, [...new Set(questions.map(({id}) => id))]);
    const rowsById = new Map(rows.map(row => [row.id, row]));
    questions.forEach(question => (question.answer = rowsById.get(question.id)));
  }

  return async (source, id) => {
    const queue =
      queues.get(source) ?? new GroupCommit((_key, questions) => answer(source, questions));
    queues.set(source, queue);
    const question: Question<Row> = {id};
    await queue.add('all', [question]);
    return question.answer;
  };
}
