import { createHash, createHmac, subtle, timingSafeEqual } from 'node:crypto'
import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose'

const MOST_REMEMBERED = 5000

export interface Tokens {
  sign: (sessionId: string, expiresAt: number) => Promise<string>
  /** The session that a genuine, unexpired token names. */
  verify: (token: string) => Promise<string | undefined>
  /** A keyed hash, for what must be recognised later but never read back. */
  fingerprint: (text: string) => string
}

export const createTokens = async (secret: string): Promise<Tokens> => {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  )
  // Checking a signature is a tenth of a short call. Only that is remembered: the session is still read at every call.
  const genuine = new Map<string, JWTPayload>()
  const check = async (token: string): Promise<JWTPayload | undefined> => {
    try {
      const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'] })
      if (genuine.size >= MOST_REMEMBERED) {
        genuine.clear()
      }
      genuine.set(token, payload)
      return payload
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return undefined
      }
      throw error
    }
  }
  return {
    sign: (sessionId, expiresAt) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setJti(sessionId)
        .setExpirationTime(Math.ceil(expiresAt / 1000))
        .sign(key),
    verify: async (token) => {
      const claims = genuine.get(token) ?? await check(token)
      return claims && Date.now() < (claims.exp ?? 0) * 1000 ? claims.jti : undefined
    },
    fingerprint: (text) => createHmac('sha256', secret).update(`fingerprint:${text}`).digest('hex'),
  }
}

const digest = (text: string): Buffer => createHash('sha256').update(text).digest()

export const sameSecret = (given: string, expected: string): boolean => timingSafeEqual(digest(given), digest(expected))
