import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { bundleServer } from '../backend/scripts/bundle'

const OUT = 'testing/dist'

await bundleServer({ index: 'backend/src/index.ts', standIn: 'testing/standIn.mts', clock: 'testing/clock.mts' }, OUT)

// A new embedded database takes seconds to make, so tests start from an image, made again when the schema changes.
const sources = ['backend/src/database/migrate.ts', 'node_modules/@electric-sql/pglite/package.json',
  ...fs.readdirSync('backend/src/database/migrations').map((name) => `backend/src/database/migrations/${name}`)]
const schema = createHash('sha256').update(sources.map((file) => fs.readFileSync(file, 'utf8')).join()).digest('hex')
if (!fs.existsSync(`${OUT}/schema`) || fs.readFileSync(`${OUT}/schema`, 'utf8') !== schema) {
  const { openEmbedded } = await import('../backend/src/database/embedded')
  const { migrate } = await import('../backend/src/database/migrate')
  const database = await openEmbedded({})
  await migrate(database.db)
  fs.writeFileSync(`${OUT}/snapshot.tar`, Buffer.from(await (await database.snapshot()).arrayBuffer()))
  fs.writeFileSync(`${OUT}/schema`, schema)
  await database.close()
}
