import fs from 'node:fs'
import { pipeline, type Writable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { createGunzip, createGzip } from 'node:zlib'
import { extract, pack, type Pack } from 'tar-stream'
import { z } from 'zod'
import { StartupError } from '../../utils/errors'
import { writeWhole } from '../../utils/files'

// A backup is a .tar.gz of small entries, so that only one is in memory at a time:
//   backup.json          the manifest, first
//   tables/NAME/N.json   an array of rows
//   uploads/NAME.jpg
//   end.json             how many entries came before, last

export const LAYOUT = 1
export const MANIFEST = 'backup.json'
const END = 'end.json'
const LARGEST_ENTRY = 256 * 1024 * 1024

export const manifestSchema = z.object({
  layout: z.int(),
  /** The last migration that the rows had been through. */
  format: z.string(),
  made_at: z.string(),
  /** Each table's columns. */
  tables: z.record(z.string(), z.array(z.string())),
})
export type Manifest = z.infer<typeof manifestSchema>

export interface Entry {
  path: string
  bytes: Buffer
}

export const jsonEntry = (path: string, value: unknown): Entry => ({ path, bytes: Buffer.from(JSON.stringify(value)) })

export const damaged = (why: string): StartupError =>
  new StartupError(`This file is damaged, or is not a backup: ${why}. Nothing was restored.`)

const addEntries = async (tar: Pack, entries: AsyncIterable<Entry>): Promise<void> => {
  const add = ({ path, bytes }: Entry): Promise<void> => new Promise((resolve, reject) => {
    tar.entry({ name: path, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject)
  })
  let count = 0
  for await (const entry of entries) {
    count += 1
    await add(entry)
  }
  await add(jsonEntry(END, count))
  tar.finalize()
}

/** A failure reaches whoever reads the last stream, so a pipeline's callback has nothing to do. */
const ignore = (): void => undefined

export const writeArchive = async (file: string, entries: AsyncIterable<Entry>): Promise<void> => {
  const tar = pack()
  const zipped = pipeline(tar, createGzip({ level: 3 }), ignore)
  const adding = addEntries(tar, entries).catch((error: Error) => tar.destroy(error))
  await writeWhole(file, zipped).finally(() => {
    tar.destroy()
    return adding
  })
}

/** The entries, in order. Only once it has ended without an error are they known to be all there, and unchanged. */
export const readArchive = async function* (file: string): AsyncGenerator<Entry> {
  const tar = extract()
  let count = 0
  let stated: string | undefined
  try {
    pipeline(fs.createReadStream(file), createGunzip(), tar as unknown as Writable, ignore)
    for await (const entry of tar) {
      const { name: path, type, size } = entry.header
      if (type !== 'file' || size > LARGEST_ENTRY) {
        throw new Error('it holds a link, a folder or an oversized entry')
      }
      const bytes = await buffer(entry)
      if (path === END) {
        stated = bytes.toString()
      } else {
        count += 1
        yield { path, bytes }
      }
    }
  } catch (error) {
    const { syscall, code, message } = error as NodeJS.ErrnoException
    throw syscall ? new StartupError(`${file} cannot be read: ${code}.`) : damaged(message)
  }
  if (stated !== String(count)) {
    throw damaged('a part is missing')
  }
}
