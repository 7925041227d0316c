// Runs the Expo CLI without an account, a network or telemetry, on any OS.
import { createRequire } from 'node:module'

process.env.EXPO_OFFLINE ??= '1'
process.env.EXPO_NO_TELEMETRY ??= '1'

// The server serves the web build under /app. Expo does not support a base path in a phone build.
if (process.argv.includes('web')) {
  process.env.WEB_BASE_PATH = '/app'
}

// Hermes's compiler is published for Linux on x64 only.
if (process.argv.includes('export') && process.platform === 'linux' && process.arch !== 'x64') {
  process.argv.push('--no-bytecode')
}

createRequire(import.meta.url)('expo/bin/cli')
