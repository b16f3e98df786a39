export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** `1 member`, `1,200 members`. */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
