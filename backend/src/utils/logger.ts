import winston from 'winston'

/** Takes messages only, never requests or rows, so that no token, password or bank number reaches a log. */
export const logger = winston.createLogger({
  format: winston.format.printf(({ level, message }) => `${new Date().toISOString()} ${level}: ${String(message)}`),
  transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
})
