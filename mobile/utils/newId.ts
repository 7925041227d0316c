import { customAlphabet } from 'nanoid/non-secure'

const hex = customAlphabet('0123456789abcdef')
const variant = customAlphabet('89ab', 1)

/** A version 4 UUID. Hermes has no `crypto`, and nor has a browser on plain HTTP; such an id need not be secret. */
export const newId = (): string => `${hex(8)}-${hex(4)}-4${hex(3)}-${variant()}${hex(3)}-${hex(12)}`
