import { useEffect, useRef } from 'react'
import { useSocket, useSocketEvent } from '@/context/SocketContext'
import { useT } from '@/hooks/useT'
import { addDevice } from '@/services/account'
import { previewOf } from '@/services/chat'
import { deliverLocally, pushService } from '@/services/push'

/** Keeps the phone registered for push until sign-out, and feeds the local service from the socket. */
export const usePush = (): void => {
  const t = useT()
  const { connected } = useSocket()
  const recorded = useRef(false)

  useEffect(() => {
    void pushService.register()
    return () => void pushService.unregister()
  }, [])

  // A failed call is made again at the next connection.
  useEffect(() => {
    if (connected && !recorded.current) {
      recorded.current = true
      pushService.register().then(addDevice).catch(() => {
        recorded.current = false
      })
    }
  }, [connected])

  useSocketEvent('booking:changed', ({ id, state, change_asked }) => {
    if (state === 'requested' || change_asked) {
      deliverLocally({ kind: 'request', id, newDates: change_asked })
    }
  })

  useSocketEvent('message:new', (message) => {
    if (message.sender === 'renter') {
      deliverLocally({ kind: 'message', id: message.chat_channel_id, preview: previewOf(message, t) })
    }
  })
}
