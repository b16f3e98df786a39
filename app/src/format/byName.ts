const alphabet = new Intl.Collator();

export function byName<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  return [...items].sort((one, other) => alphabet.compare(nameOf(one), nameOf(other)));
}
