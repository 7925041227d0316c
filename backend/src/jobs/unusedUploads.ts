import fs from 'node:fs/promises'
import path from 'node:path'
import { DAY_MS, HOUR_MS } from '@rental/rules'
import type { Settings } from '../config/settings'
import type { Db } from '../database/tables'
import { inTransaction } from '../models/scope'
import { deleteUnusedUploads, markUnusedUploads } from '../models/stock/uploads'
import { eraseImages } from '../utils/eraseFiles'
import { unlessMissing } from '../utils/files'
import { incomingDir } from '../utils/images'

/** Time enough for a form that was left open, a message that waits for Retry, or the marketplace's cached pages. */
const GRACE_MS = 7 * DAY_MS

/** A call removes its own file, so only a crash leaves one for this long. */
const sweepIncoming = async (folder: string, now: number): Promise<void> => {
  for (const name of await fs.readdir(folder).catch(unlessMissing) ?? []) {
    const file = path.join(folder, name)
    const stats = await fs.stat(file).catch(unlessMissing)
    if (stats && stats.mtimeMs < now - HOUR_MS) {
      await fs.rm(file, { force: true })
    }
  }
}

/**
 * Deletes the photos that nothing has shown for a week. A file goes only with its row,
 * so a server that is started on the wrong database by mistake deletes none.
 */
export const sweepUploads = async (db: Db, settings: Settings): Promise<void> => {
  const now = Date.now()
  await markUnusedUploads(db, now)
  const deleteSome = (): Promise<number> => inTransaction(db, async (trx) => {
    const urls = await deleteUnusedUploads(trx, now - GRACE_MS)
    await eraseImages(settings, urls)
    return urls.length
  })
  let deleted: number
  do {
    deleted = await deleteSome()
  } while (deleted > 0)
  await sweepIncoming(incomingDir(settings), now)
}
