import type { Home } from '@rental/contract'
import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { useRead } from '@/hooks/useRead'
import { readHome, readWholeHome } from '@/services/home'

export interface RestOfHome {
  /** Asks for the handovers that the first answer left out. */
  show: () => void
  busy: boolean
  failed: boolean
}

/** Home with its first handovers, which stays on show until the rest has been asked for and has come. */
export const useHome = (): { query: UseQueryResult<Home>, rest: RestOfHome } => {
  const [isWhole, setWhole] = useState(false)
  const whole = useRead(readWholeHome(), { enabled: isWhole })
  const first = useRead(readHome(), { enabled: !isWhole })
  const show = (): void => void whole.refetch().then(({ isSuccess }) => setWhole(isSuccess))
  return { query: isWhole ? whole : first, rest: { show, busy: whole.isFetching, failed: whole.isError } }
}
