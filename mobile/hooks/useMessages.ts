import { isProblem, LIMITS } from '@rental/contract'
import { formatMoney, MINUTE_MS } from '@rental/rules'
import { useContext } from 'react'
import { SessionContext } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'
import { languageStore } from '@/lang/i18n'
import type { Failure } from '@/services/failure'

interface Messages {
  /** Translates a problem's code. Any other text is taken to be translated already. */
  problemText: (message: string) => string
  failureText: (failure: Failure) => string
}

export const useMessages = (): Messages => {
  const t = useT()
  const business = useContext(SessionContext)?.business
  const money = (amount: number): string =>
    (business ? formatMoney(amount, business, languageStore.get()) : String(amount))

  const problemText = (message: string): string => {
    const { min, max } = message === 'driver_price' ? LIMITS.driverPrice : LIMITS.dailyPrice
    return isProblem(message) ? t(`problems.${message}`, { min: money(min), max: money(max) }) : message
  }

  const waitText = (ms: number): string => (ms < MINUTE_MS
    ? t('units.seconds', { count: Math.ceil(ms / 1000) })
    : t('units.minutes', { count: Math.ceil(ms / MINUTE_MS) }))

  const failureText = ({ code, fields, waitMs }: Failure): string => {
    if (waitMs > 0) {
      return t(code === 'rate_limited' ? 'common.limitedFor' : 'common.busyFor', { wait: waitText(waitMs) })
    }
    const [field] = Object.values(fields)
    return code === 'invalid' && field ? problemText(field) : t(`errors.${code}`)
  }

  return { problemText, failureText }
}
