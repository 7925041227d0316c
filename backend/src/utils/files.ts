import fs from 'node:fs/promises'
import path from 'node:path'

/** The file appears under its name only once all of it is on disk, and a failed write leaves nothing behind. */
export const writeWhole = async (file: string, content: Parameters<typeof fs.writeFile>[1]): Promise<void> => {
  const draft = path.join(path.dirname(file), `.${path.basename(file)}.part`)
  await fs.mkdir(path.dirname(file), { recursive: true })
  try {
    await fs.writeFile(draft, content, { mode: 0o600, flush: true })
    await fs.rename(draft, file)
  } finally {
    await fs.rm(draft, { force: true })
  }
}

export const unlessMissing = (error: NodeJS.ErrnoException): undefined => {
  if (error.code !== 'ENOENT') {
    throw error
  }
}
