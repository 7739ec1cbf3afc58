// Past this count, inserting the new items one by one costs more than a full sort.
const MAX_INSERTION_COUNT = 50;

/**
 * Creates a stable sort that starts from its previous result, so that a change to a few items
 * computes and compares only a few keys. Items are immutable and unique within a list, and lists
 * that share items hold them in the same relative order.
 */
export function createIncrementalSort<Item extends object, Key>(
  getKey: (item: Item) => Key,
  compareKeys: (first: Key, second: Key) => number,
): (items: readonly Item[]) => readonly Item[] {
  let sortedItems: Item[] = [];
  let previousItems = new Set<Item>();

  function sortAllItems(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, key: getKey(item) }))
      .sort((first, second) => compareKeys(first.key, second.key))
      .map(({ item }) => item);
  }

  function findInsertionIndex(item: Item, items: readonly Item[]): number {
    const isAfter = (other: Item): boolean =>
      (compareKeys(getKey(item), getKey(other)) || items.indexOf(item) - items.indexOf(other)) > 0;
    let [startIndex, endIndex] = [0, sortedItems.length];
    while (startIndex < endIndex) {
      const middleIndex = Math.floor((startIndex + endIndex) / 2);
      const middleItem = sortedItems[middleIndex];
      if (middleItem && isAfter(middleItem)) startIndex = middleIndex + 1;
      else endIndex = middleIndex;
    }
    return startIndex;
  }

  return (items) => {
    const currentItems = new Set(items);
    const newItems = items.filter((item) => !previousItems.has(item));
    if (newItems.length > MAX_INSERTION_COUNT) {
      sortedItems = sortAllItems(items);
    } else {
      sortedItems = sortedItems.filter((item) => currentItems.has(item));
      newItems.forEach((item) => sortedItems.splice(findInsertionIndex(item, items), 0, item));
    }
    previousItems = currentItems;
    return sortedItems;
  };
}
