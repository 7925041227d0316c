import winston from 'winston'

/** Takes messages only, never requests or rows, so that no token, password or bank number reaches a log. */
export const logger = winston.createLogger({
  format: winston.format.printf(({ level, message }) => `${new Date().toISOString()} ${level}: ${String(message)}`),
  transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
})

/** What pg and nodemailer add to an error. */
interface Fault extends Error {
  code?: string
  severity?: string
  constraint?: string
  responseCode?: number
}

/** SQLSTATE classes whose messages can quote a value: bad data, a broken constraint, raised by a function. */
const QUOTES_DATA = /^(22|23|P0)/

/** An error's deepest cause in one line, without the values that a database or a mail server may quote back. */
export const describeFault = (error: unknown): string => {
  if (!(error instanceof Error)) {
    return 'unknown error'
  }
  const { cause, message, code = '', severity, constraint, responseCode } = error as Fault
  if (cause instanceof Error) {
    return describeFault(cause)
  }
  if (severity && QUOTES_DATA.test(code)) {
    return `database error ${code}${constraint ? ` on ${constraint}` : ''}`
  }
  return 'response' in error
    ? `the mail server refused: ${code} ${responseCode ?? ''}`
    : message.replace(/\s+/g, ' ') || code
}

/** With the stack's frames, for a fault in the program itself. */
export const traceFault = (error: unknown): string => {
  const frames = error instanceof Error ? error.stack?.replace(error.message, '').match(/^ +at .*/gm) : undefined
  return [describeFault(error), ...frames ?? []].join('\n')
}
