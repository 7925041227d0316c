import { bookings } from '@/lang/en/bookings'
import type { Translate } from '@/lang/i18n'

const ENGLISH = bookings.reject.reasons
const KEYS = Object.keys(ENGLISH) as (keyof typeof ENGLISH)[]

/** The quick reasons in the user's language. */
export const quickReasons = (t: Translate): string[] => KEYS.map((key) => t(`bookings.reject.reasons.${key}`))

/** Statistics groups by the stored text, so a quick reason is stored in English, whatever language it was picked in. */
export const storedRejectReason = (typed: string, t: Translate): string => {
  const key = KEYS.find((each) => t(`bookings.reject.reasons.${each}`).toLowerCase() === typed.trim().toLowerCase())
  return key ? ENGLISH[key] : typed
}

/** A stored reason for display: a quick one in the user's language, and own words as written. */
export const rejectReasonText = (stored: string, t: Translate): string =>
  quickReasons(t)[KEYS.findIndex((key) => ENGLISH[key].toLowerCase() === stored.toLowerCase())] ?? stored
