import { useState } from 'react'
import { useT } from '@/hooks/useT'
import { locate, type Pin } from '@/services/location'

interface Locator {
  /** Asks for permission if need be. */
  find: () => Promise<void>
  busy: boolean
  /** Why the last try gave no pin. */
  problem: string | undefined
}

export const useLocate = (onFound: (pin: Pin) => void): Locator => {
  const t = useT()
  const [busy, setBusy] = useState(false)
  const [problem, setProblem] = useState<string>()

  const find = async (): Promise<void> => {
    setBusy(true)
    const found = await locate()
    setBusy(false)
    setProblem('problem' in found ? t(`location.${found.problem}`) : undefined)
    if ('pin' in found) {
      onFound(found.pin)
    }
  }

  return { find, busy, problem }
}
