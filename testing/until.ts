import { setTimeout } from 'node:timers/promises'

const PATIENCE_MS = 30_000

/** Runs a check until it stops throwing. */
export const until = async (check) => {
  const deadline = performance.now() + PATIENCE_MS
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (performance.now() > deadline) {
        throw error
      }
      await setTimeout(20)
    }
  }
}
