import fs from 'node:fs'
import { pipeline } from 'node:stream'
import { createGunzip, createGzip } from 'node:zlib'
import { Header, Parser } from 'tar'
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
const BLOCK = 512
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

export const damaged = (why: string): StartupError => new StartupError(`This file is damaged, or is not a backup: ${why}. Nothing was restored.`)

const blocksOf = ({ path, bytes }: Entry): Buffer[] => {
  const header = Buffer.alloc(BLOCK)
  new Header({ path, type: 'File', size: bytes.length, mode: 0o600, mtime: new Date() }).encode(header)
  return [header, bytes, Buffer.alloc((BLOCK - bytes.length % BLOCK) % BLOCK)]
}

export const writeArchive = async (file: string, entries: AsyncIterable<Entry>): Promise<void> => {
  const blocks = async function* (): AsyncGenerator<Buffer> {
    let count = 0
    for await (const entry of entries) {
      count += 1
      yield* blocksOf(entry)
    }
    yield* [...blocksOf(jsonEntry(END, count)), Buffer.alloc(2 * BLOCK)]
  }
  // A failure reaches whoever reads the last stream, so the callback has nothing to do.
  await writeWhole(file, pipeline(blocks, createGzip({ level: 3 }), () => undefined))
}

/** The entries, in order. Only once it has ended without an error are they known to be all there, and unchanged. */
export const readArchive = async function* (file: string): AsyncGenerator<Entry> {
  const ready: Entry[] = []
  // Strict: a fault in the tar is thrown from `write`.
  const parser = new Parser({
    strict: true,
    onReadEntry: (entry) => {
      if (entry.type !== 'File' || entry.size > LARGEST_ENTRY) {
        throw new Error('it holds a link, a folder or an oversized entry')
      }
      const pieces: Buffer[] = []
      entry.on('end', () => ready.push({ path: entry.path, bytes: Buffer.concat(pieces) })).on('data', (piece) => pieces.push(piece))
    },
  }).on('error', (error) => {
    throw error
  })
  let count = 0
  let stated: string | undefined
  try {
    for await (const chunk of pipeline(fs.createReadStream(file), createGunzip(), () => undefined)) {
      parser.write(chunk as Buffer)
      for (const entry of ready.splice(0)) {
        if (entry.path === END) {
          stated = entry.bytes.toString()
        } else {
          count += 1
          yield entry
        }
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
