import { build } from 'esbuild'
import { writeBlankDatabase } from '../src/database/blankDatabase'

/** These load native code or WebAssembly from their own folders, so they are installed beside the bundle. */
const EXTERNAL = ['@electric-sql/pglite', 'bcrypt', 'fs-native-extensions', 'sharp', 'pg-native']

/** One bundle starts in a fraction of the time that thousands of module files take. */
export const bundleServer = async (entryPoints: Record<string, string>, outdir: string): Promise<void> => {
  await build({
    entryPoints,
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    // Node keeps the source in memory. Names and short lines stay, for stack traces.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: EXTERNAL,
    banner: {
      js: '#!/usr/bin/env node\n'
        + "import { createRequire as bundleRequire } from 'node:module'; "
        + 'const require = bundleRequire(import.meta.url);',
    },
    logLevel: 'warning',
    // A package below exceljs has a harmless slip in its package.json.
    logOverride: { 'package.json': 'silent' },
  })
  await writeBlankDatabase(outdir)
}
