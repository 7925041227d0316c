// Stands in for the socket inside the test's process, under the same event names. It stores nothing on the server.
import { randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'

export class ChatEmitter extends EventEmitter {
  connected = false
  active = true
  /** What the app has emitted, as `[name, payload]`. */
  received = []
  /** An error code with which to refuse messages. */
  refusal = null
  position = 1_000_000

  /** The app's call only starts trying: the test decides when it is `accept`ed. */
  connect() {
    return this
  }

  accept() {
    this.connected = true
    this.emit('connect')
  }

  disconnect() {
    this.connected = false
    this.emit('disconnect')
    return this
  }

  timeout() {
    return this
  }

  async emitWithAck(name, payload) {
    this.received.push([name, payload])
    if (name !== 'message:send') {
      return { ok: true }
    }
    return this.refusal ? { ok: false, code: this.refusal } : { ok: true, message: this.deliver({ ...payload, sender: 'business' }) }
  }

  /** Fires `message:new`, from the renter unless `sender` says otherwise. */
  deliver(fields) {
    const blank = { client_id: randomUUID(), sender: 'renter', text: null, image_url: null, location: null }
    const message = { ...blank, id: randomUUID(), position: ++this.position, created_at: '2027-03-03T02:00:00.000Z', ...fields }
    this.emit('message:new', message)
    return message
  }

  payloadsOf(name) {
    return this.received.filter(([received]) => received === name).map(([, payload]) => payload)
  }
}
