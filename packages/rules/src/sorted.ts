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
