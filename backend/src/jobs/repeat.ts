import { describeFault, logger } from '../utils/logger'

/**
 * Runs a task after each pause, never twice at once. Gives the function that stops it and waits for the run in flight.
 */
export const repeat = (name: string, pauseMs: number, task: () => Promise<void>): (() => Promise<void>) => {
  let running: Promise<void> | undefined
  let failing = false
  const run = async (): Promise<void> => {
    try {
      await task()
      failing = false
    } catch (error) {
      if (!failing) {
        logger.warn(`${name} failed and will be tried again: ${describeFault(error)}`)
      }
      failing = true
    }
  }
  const timer = setInterval(() => {
    running ??= run().finally(() => {
      running = undefined
    })
  }, pauseMs)
  return async () => {
    clearInterval(timer)
    await running
  }
}
