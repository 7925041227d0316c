import { useIsFocused } from '@react-navigation/native'
import type { Message } from '@rental/contract'
import { focusManager } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { useSocket } from '@/context/SocketContext'
import { joinChannel, markRead } from '@/services/chat'

const appIsInFront = (): boolean => focusManager.isFocused()

/**
 * Joins the channel, and marks the thread read while it can be seen:
 * only up to the newest message on show, so a later one stays unread.
 */
export const useReadMark = (conversationId: string, newestFirst: Message[]): void => {
  const { socket, connected } = useSocket()
  const isFocused = useIsFocused()
  const inFront = useSyncExternalStore(focusManager.subscribe, appIsInFront)
  const newestId = newestFirst[0]?.id

  useEffect(() => {
    if (connected) {
      joinChannel(socket, conversationId).catch(() => undefined)
    }
  }, [socket, connected, conversationId])

  useEffect(() => {
    if (connected && isFocused && inFront && newestId) {
      // A failure only leaves the thread unread.
      markRead(socket, conversationId, newestId).catch(() => undefined)
    }
  }, [socket, connected, isFocused, inFront, conversationId, newestId])
}
