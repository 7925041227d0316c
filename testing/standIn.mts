// The real server in a process of its own, on an in-memory database unless DATABASE_URL is set.
// Its parent can move its clock and read its tables; nothing in the product can.
import fs from 'node:fs'
import { CompiledQuery } from 'kysely'
import { loadSettings } from '../backend/src/config/settings'
import { openDatabase } from '../backend/src/database/open'
import { sweepUploads } from '../backend/src/jobs/unusedUploads'
import { saveCode } from '../backend/src/models/accounts/signInCodes'
import { startServer } from '../backend/src/server'
import { createTokens } from '../backend/src/utils/tokens'
import { setClock } from './clock.mjs'

const openInMemory = async () => {
  const { openEmbedded } = await import('../backend/src/database/embedded')
  return openEmbedded({ snapshot: new Blob([fs.readFileSync(new URL('snapshot.tar', import.meta.url))]) })
}

const settings = loadSettings(process.env)
const database = settings.DATABASE_URL ? await openDatabase(settings) : await openInMemory()
const server = await startServer(settings, database)
const tokens = await createTokens(settings.TOKEN_SECRET)

const commands = {
  setClock,
  plantCode: (email, code) => saveCode({ db: database.db, tokens, email, client: 'test', now: Date.now() }, code),
  close: server.close,
  sweepUploads: () => sweepUploads(database.db, settings),
  sql: async (text, values) => (await database.db.executeQuery(CompiledQuery.raw(text, values))).rows,
}

process.on('message', async ({ id, command, values }) => {
  try {
    process.send({ id, result: await commands[command](...values) })
  } catch (error) {
    process.send({ id, error: error.message })
  }
})
process.on('disconnect', () => process.exit(0))
process.send({ url: server.url })
