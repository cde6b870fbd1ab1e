export function updateAt<Item>(
  items: readonly Item[],
  index: number,
  update: (item: Item) => Item,
): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? update(item) : item));
}
