export const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms))

/** Waits for `work` to end, well or not, but no longer than `ms`. */
export const atMost = (ms: number, work: Promise<unknown>): Promise<void> => new Promise((resolve) => {
  const timer = setTimeout(resolve, ms)
  const end = (): void => {
    clearTimeout(timer)
    resolve()
  }
  work.then(end, end)
})
