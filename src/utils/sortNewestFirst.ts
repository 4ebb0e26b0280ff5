export function sortNewestFirst<Item>(
  items: Item[],
  getTimestamp: (item: Item) => string,
): Item[] {
  return [...items].sort(
    (first, second) =>
      Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first)),
  );
}
