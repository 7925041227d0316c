import fs from 'node:fs/promises'
import path from 'node:path'
import type { Settings } from '../config/settings'
import { unlessMissing } from './files'
import { uploadsDir } from './images'
import { outboxDir } from './mailer'

export const eraseImages = async (settings: Settings, urls: string[]): Promise<void> => {
  for (const url of urls) {
    await fs.rm(path.join(uploadsDir(settings), path.basename(url)), { force: true })
  }
}

/**
 * Whole words, so that `ana@` does not match `diana@`.
 * Quoted-printable may break a word, and a header may quote part of an address.
 */
const wordsOf = (mail: string): string[] => mail.replace(/=\r?\n|"/g, '').toLowerCase().split(/\.?[\s<>(),;:]+/)

/** Deletes the outbox's mails that hold one of these addresses or ids, in a header or in the text. */
export const eraseMailsNaming = async (settings: Settings, names: string[]): Promise<void> => {
  for (const name of await fs.readdir(outboxDir(settings)).catch(unlessMissing) ?? []) {
    const file = path.join(outboxDir(settings), name)
    if (wordsOf(await fs.readFile(file, 'utf8').catch(unlessMissing) ?? '').some((word) => names.includes(word))) {
      await fs.rm(file, { force: true })
    }
  }
}
