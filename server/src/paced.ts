import {setImmediate} from 'node:timers/promises';

export const TURN_MS = 4;

/** Lets other work run between the items of a long list: this process also relays live audio. */
export async function* paced<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let turnStartedAt = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - turnStartedAt >= TURN_MS) {
      await setImmediate();
      turnStartedAt = performance.now();
    }
  }
}

export async function pacedMap<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const item of paced(items)) {
    results.push(convert(item));
  }
  return results;
}
