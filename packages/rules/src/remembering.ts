const MOST_REMEMBERED = 5000

/** A pure function that works out its result once for each value, as long as there are not too many. */
export const remembering = <Value, Result>(compute: (value: Value) => Result): ((value: Value) => Result) => {
  const known = new Map<Value, Result>()
  return (value) => {
    let result = known.get(value)
    if (result === undefined) {
      if (known.size >= MOST_REMEMBERED) {
        known.clear()
      }
      result = compute(value)
      known.set(value, result)
    }
    return result
  }
}
