/**
 * The index of the first item that passes, or the length if none does. Every item after one that passes must pass too.
 */
export const firstPassing = <Item>(items: Item[], passes: (item: Item) => boolean): number => {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (passes(items[middle] as Item)) {
      high = middle
    } else {
      low = middle + 1
    }
  }
  return low
}

/** As `sort` and then `slice(0, count)`, without putting the rest in order. */
export const firstInOrder = <Item>(items: Item[], count: number, compare: (a: Item, b: Item) => number): Item[] => {
  const first: Item[] = []
  for (const item of items) {
    if (first.length < count || compare(item, first[count - 1] as Item) < 0) {
      first.splice(firstPassing(first, (other) => compare(item, other) < 0), 0, item)
      first.length = Math.min(first.length, count)
    }
  }
  return first
}
