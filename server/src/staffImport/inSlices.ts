import {setImmediate} from 'node:timers/promises';

interface Sliceable<Slice> {
  length: number;
  slice(start: number, end: number): Slice;
}

/** Lets other work run between slices: this process relays live audio while it reads a file. */
export async function* inSlices<Slice>(
  whole: Sliceable<Slice>,
  size: number,
): AsyncGenerator<Slice> {
  for (let start = 0; start < whole.length; start += size) {
    yield whole.slice(start, start + size);
    await setImmediate();
  }
}
