import { type QueryClient, useQueryClient } from '@tanstack/react-query'
import { useEffect, useMemo, useRef } from 'react'
import { useSocketEvent } from '@/context/SocketContext'
import { useToday } from '@/hooks/useNow'
import { rememberMessage } from '@/services/chat'
import { type QueryRoot, refresh, STALE_AFTER } from '@/services/queryKeys'

const GATHER_MS = 150

/** A burst of changes causes one refetch, and the next waits for it, so that a steady stream cannot starve a slow network. */
const coalescedRefresh = (client: QueryClient): ((roots: readonly QueryRoot[]) => Promise<void>) => {
  const stale = new Set<QueryRoot>()
  let running = false
  return async (roots) => {
    roots.forEach((root) => stale.add(root))
    if (running) {
      return
    }
    running = true
    while (stale.size > 0) {
      await new Promise((resolve) => setTimeout(resolve, GATHER_MS))
      const due = [...stale]
      stale.clear()
      await refresh(client, due)
    }
    running = false
  }
}

/** Keeps every query true: after the server's events, after a gap in the connection, and at midnight. */
export const useLiveUpdates = (): void => {
  const client = useQueryClient()
  const markStale = useMemo(() => coalescedRefresh(client), [client])

  useSocketEvent('connect', () => markStale(STALE_AFTER.gap))
  useSocketEvent('booking:changed', () => markStale(STALE_AFTER.booking))
  useSocketEvent('stock:changed', () => markStale(STALE_AFTER.stock))
  useSocketEvent('business:changed', () => markStale(STALE_AFTER.business))
  useSocketEvent('message:new', () => markStale(STALE_AFTER.chat))
  useSocketEvent('message:new', (message) => rememberMessage(client, message))
  useSocketEvent('conversation:changed', () => markStale(STALE_AFTER.chat))

  const today = useToday()
  const shownDay = useRef(today)
  useEffect(() => {
    if (shownDay.current !== today) {
      shownDay.current = today
      void markStale(STALE_AFTER.stock)
    }
  }, [markStale, today])
}
