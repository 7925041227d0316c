import fs from 'node:fs/promises'
import { bundleServer } from './bundle'

await fs.rm('dist', { recursive: true, force: true })
await bundleServer({ index: 'src/index.ts' }, 'dist')
