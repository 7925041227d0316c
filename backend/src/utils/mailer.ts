import { randomUUID } from 'node:crypto'
import path from 'node:path'
import type { Settings } from '../config/settings'
import { writeWhole } from './files'

export interface Mail {
  subject: string
  text: string
  headers?: Record<string, string>
  /** The same at each try, so that a mailbox can show two copies as one. */
  id?: string
}

export type SendMail = (to: string, mail: Mail) => Promise<void>

/** Shorter than the app's time-out, so that a dead mail server gives a clear answer. */
const SMTP_TIMEOUT_MS = 10_000

export const outboxDir = (settings: Settings): string => path.join(settings.DATA_DIR, 'outbox')

/** Sends plain text through `SMTP_URL` or, with none, writes a `.eml` file into the outbox. */
export const createMailer = (settings: Settings): SendMail => async (to, { id, ...mail }) => {
  const { createTransport } = await import('nodemailer')
  const messageId = id && `<${id}@${/@([\w.-]+)/.exec(settings.MAIL_FROM)?.[1] ?? 'localhost'}>`
  const message = { ...mail, messageId, from: settings.MAIL_FROM, to: { name: '', address: to } }
  if (settings.SMTP_URL) {
    const timeouts = {
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }
    await createTransport({ url: settings.SMTP_URL, ...timeouts }).sendMail(message)
  } else {
    const written = await createTransport({ streamTransport: true, buffer: true }).sendMail(message)
    await writeWhole(path.join(outboxDir(settings), `${Date.now()}-${randomUUID()}.eml`), written.message)
  }
}
