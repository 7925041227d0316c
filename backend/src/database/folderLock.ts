import fs from 'node:fs'
import path from 'node:path'
import { tryLock } from 'fs-native-extensions'
import { StartupError } from '../utils/errors'

/**
 * Two processes on one embedded database silently lose commits. The lock is the operating system's,
 * so it ends with its process, however that ends. Gives the function that releases it.
 */
export const lockFolder = (dataDir: string): (() => void) => {
  const descriptor = fs.openSync(path.join(dataDir, 'lock'), 'a', 0o600)
  if (!tryLock(descriptor)) {
    fs.closeSync(descriptor)
    throw new StartupError(`${dataDir} is in use by another process. Stop that one first, or choose another DATA_DIR.`)
  }
  return () => fs.closeSync(descriptor)
}
