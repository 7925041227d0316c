import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { projectPath } from './server'

/** Runs the built `car-rental-owner` command as an operator would, with only the given settings. */
export const runProgram = (words, { env = {}, cwd }) => {
  const child = spawn(process.execPath, [projectPath('testing/dist/index.mjs'), ...words], { cwd, env: { PORT: '0', ...env } })
  let output = ''
  const streams = [child.stdout, child.stderr].map((stream) => stream.on('data', (text) => (output += text)))
  const ended = once(child, 'close').then(([code]) => ({ code, output }))
  return {
    ended,
    /** The first group of the pattern, once it has been printed. */
    prints: (pattern) => new Promise((resolve, reject) => {
      const look = () => pattern.test(output) && resolve(pattern.exec(output)[1])
      streams.forEach((stream) => stream.on('data', look))
      look()
      ended.then(() => reject(new Error(`It ended without printing ${pattern}:\n${output}`)))
    }),
    stop: () => {
      child.kill()
      return ended
    },
  }
}
