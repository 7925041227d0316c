import fs from 'node:fs'
import { jest } from '@jest/globals'
import { sql } from 'kysely'
import { temporaryFolder } from '../../testing/server'
import { openDatabase } from '../src/database/open'

describe('the embedded database', () => {
  const DATA_DIR = temporaryFolder()
  let database
  beforeAll(async () => {
    database = await openDatabase({ DATA_DIR })
    await sql`create table counters (id int primary key, value int, padding text)`.execute(database.db)
  }, 120_000)
  afterAll(async () => {
    await database.close()
    fs.rmSync(DATA_DIR, { recursive: true })
  })
  const run = async (statement, db = database.db) => (await sql.raw(statement).execute(db)).rows

  it('syncs a commit to disk before it answers', async () => {
    await database.db.transaction().execute(async (transaction) => {
      await run('insert into counters values (0, 0)', transaction)
      jest.spyOn(fs, 'fsyncSync')
    })
    expect(fs.fsyncSync).toHaveBeenCalled()
    jest.restoreAllMocks()
  })

  it('refuses a second opening of its folder', async () => {
    await expect(openDatabase({ DATA_DIR })).rejects.toThrow('in use by another process')
  })

  it('keeps transactions that run at once apart', async () => {
    await Promise.allSettled([1, 2, 3, 4].map((id) => database.db.transaction().execute(async (transaction) => {
      await run(`insert into counters values (${id}, 1)`, transaction)
      await run(`select 1 / ${id % 2}`, transaction)
    })))
    expect(await run('select id from counters where value = 1 order by id')).toEqual([{ id: 1 }, { id: 3 }])
  })

  it('reuses the space of old rows, given its upkeep', async () => {
    await run("insert into counters select n, 2, repeat('x', 200) from generate_series(10, 2000) n")
    const sizes = []
    for (let round = 0; round < 6; round += 1) {
      await run('update counters set value = value + 2, id = -id')
      await database.upkeep()
      sizes.push((await run("select pg_relation_size('counters') as size"))[0].size)
    }
    expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.2)
  })
})
