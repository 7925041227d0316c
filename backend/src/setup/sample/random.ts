export interface Random {
  /** Both ends included. */
  int: (min: number, max: number) => number
  chance: (probability: number) => boolean
  pick: <Item>(items: readonly Item[]) => Item
  /** Mostly small, now and then large: the way that waits and lengths of stay are spread. */
  around: (mean: number) => number
}

/** A Lehmer generator: the same seed, a whole number from 1 up, gives the same draws. */
export const createRandom = (seed: number): Random => {
  const modulus = 2 ** 31 - 1
  let state = seed * 1_234_567 % modulus
  const next = (): number => (state = state * 48_271 % modulus) / modulus
  const int = (min: number, max: number): number => min + Math.floor(next() * (max - min + 1))
  return {
    int,
    chance: (probability) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)] as Item,
    around: (mean) => -mean * Math.log(next()),
  }
}
