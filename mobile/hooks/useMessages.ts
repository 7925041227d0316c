import { isProblem, LIMITS } from '@rental/contract'
import { formatMoney } from '@rental/rules'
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
  const money = (amount: number): string => (business ? formatMoney(amount, business, languageStore.get()) : String(amount))

  const problemText = (message: string): string => {
    const { min, max } = message === 'driver_price' ? LIMITS.driverPrice : LIMITS.dailyPrice
    return isProblem(message) ? t(`problems.${message}`, { min: money(min), max: money(max) }) : message
  }

  const failureText = ({ code, fields }: Failure): string => {
    const [field] = Object.values(fields)
    return code === 'invalid' && field ? problemText(field) : t(`errors.${code}`)
  }

  return { problemText, failureText }
}
