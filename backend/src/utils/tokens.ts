import { createHash, createHmac, subtle, timingSafeEqual } from 'node:crypto'
import { errors, jwtVerify, SignJWT } from 'jose'

export interface Tokens {
  sign: (sessionId: string, expiresAt: number) => Promise<string>
  /** The session that a genuine, unexpired token names. */
  verify: (token: string) => Promise<string | undefined>
  /** A keyed hash, for what must be recognised later but never read back. */
  fingerprint: (text: string) => string
}

export const createTokens = async (secret: string): Promise<Tokens> => {
  const key = await subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify'])
  return {
    sign: (sessionId, expiresAt) =>
      new SignJWT().setProtectedHeader({ alg: 'HS256' }).setJti(sessionId).setExpirationTime(Math.ceil(expiresAt / 1000)).sign(key),
    verify: async (token) => {
      try {
        return (await jwtVerify(token, key, { algorithms: ['HS256'] })).payload.jti
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return undefined
        }
        throw error
      }
    },
    fingerprint: (text) => createHmac('sha256', secret).update(`fingerprint:${text}`).digest('hex'),
  }
}

const digest = (text: string): Buffer => createHash('sha256').update(text).digest()

export const sameSecret = (given: string, expected: string): boolean => timingSafeEqual(digest(given), digest(expected))
