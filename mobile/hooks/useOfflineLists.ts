import { MINUTE_MS } from '@rental/rules'
import { focusManager, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { feedOfflineLists, fetchOfflineLists } from '@/services/offlineLists'

const CATCH_UP_MS = 2 * MINUTE_MS

/** Keeps the lists of the day's work cached, seen or not: from the start, now and then, and as the app is put away. */
export const useOfflineLists = (): void => {
  const client = useQueryClient()
  useEffect(() => feedOfflineLists(client), [client])
  useEffect(() => {
    const catchUp = (): void => void fetchOfflineLists(client)
    catchUp()
    const timer = setInterval(catchUp, CATCH_UP_MS)
    const unsubscribe = focusManager.subscribe((focused) => focused || catchUp())
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [client])
}
