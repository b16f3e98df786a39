/** Adds to the query that the address already has. An undefined value is left out. */
export function withQuery(
  address: string | URL,
  query: Record<string, string | number | undefined>,
): URL {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      url.searchParams.set(name, String(value));
    }
  }
  return url;
}
