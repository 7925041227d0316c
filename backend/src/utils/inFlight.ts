/** Counts the calls and socket events that are being answered, so that a shutdown can wait for them. */
export class InFlight {
  closing = false
  #count = 0
  #onIdle?: () => void

  get count(): number {
    return this.#count
  }

  /** Gives the function to call, once, when the answer has been sent. */
  begin(): () => void {
    this.#count += 1
    return () => {
      this.#count -= 1
      if (this.#count === 0) {
        this.#onIdle?.()
      }
    }
  }

  async finish(): Promise<void> {
    this.closing = true
    if (this.#count > 0) {
      await new Promise<void>((resolve) => (this.#onIdle = resolve))
    }
  }
}
