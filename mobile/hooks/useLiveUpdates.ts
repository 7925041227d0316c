import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'
import { useSocketEvent } from '@/context/SocketContext'
import { useToday } from '@/hooks/useNow'
import { onBookingChanged } from '@/services/bookings'
import { onBusinessChanged } from '@/services/business'
import { onStockChanged } from '@/services/cars'
import { onConversationChanged, onMessage } from '@/services/chat'
import { onConnected } from '@/services/data/cache'

/** Keeps the cache true: after the server's events, after a gap in the connection, and at midnight. */
export const useLiveUpdates = (): void => {
  const client = useQueryClient()

  useSocketEvent('connect', () => onConnected(client))
  useSocketEvent('booking:changed', (change) => onBookingChanged(client, change))
  useSocketEvent('stock:changed', () => onStockChanged(client))
  useSocketEvent('business:changed', () => onBusinessChanged(client))
  useSocketEvent('message:new', (message) => onMessage(client, message))
  useSocketEvent('conversation:changed', () => onConversationChanged(client))

  const today = useToday()
  const shownDay = useRef(today)
  useEffect(() => {
    if (shownDay.current !== today) {
      shownDay.current = today
      onStockChanged(client)
    }
  }, [client, today])
}
