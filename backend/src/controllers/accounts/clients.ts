import type { Request } from 'express'
import ipaddr from 'ipaddr.js'
import { keepKnown } from '../../models/accounts/knownClients'
import type { Services } from '../../services'

/** Who is trying an e-mail address. Every name here is a fingerprint that includes the address. */
export interface SignInClient {
  /** What its allowances are counted under. */
  id: string
  /** Whether it has signed in to this address before. */
  isKnown: boolean
  /** What its code is kept under: the phone, else its network. */
  asker: string
  /** What to recognise it by, once it has signed in. */
  names: string[]
}

/** The caller's IPv4 address, or the first 64 bits of an IPv6 one, since one subscriber holds all the rest. */
export const networkOf = ({ ip = '' }: Request): string => {
  if (!ipaddr.isValid(ip)) {
    return ip
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}

/** A key that has never signed in could be made up for each guess, so until then a phone counts as its network. */
export const identifyClient = async (
  { db, tokens }: Pick<Services, 'db' | 'tokens'>,
  request: Request,
  { email, phone_key }: { email: string, phone_key?: string },
): Promise<SignInClient> => {
  const network = tokens.fingerprint(`network ${email} ${networkOf(request)}`)
  const phone = phone_key && tokens.fingerprint(`phone ${email} ${phone_key}`)
  const names = phone ? [phone, network] : [network]
  const known = await keepKnown(db, names, Date.now())
  const id = names.find((name) => known.includes(name)) ?? network
  return { id, isKnown: known.length > 0, asker: phone ?? network, names }
}
