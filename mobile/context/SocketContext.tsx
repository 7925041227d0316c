import type { ServerEvents } from '@rental/contract'
import { useQueryClient } from '@tanstack/react-query'
import {
  createContext, type ReactElement, type ReactNode, useContext, useEffect, useMemo, useRef, useState,
} from 'react'
import type { Socket } from 'socket.io-client'
import { useOnline } from '@/hooks/useOnline'
import { checkSession } from '@/services/account'
import { probeServer } from '@/services/connection'
import { type AppSocket, createSocket } from '@/services/socket'

const REFUSED_RETRY_MS = 3000

interface SocketState {
  socket: AppSocket
  /** Emit only while this is true: Socket.IO would queue the event. */
  connected: boolean
}

const SocketContext = createContext<SocketState | null>(null)

export const SocketProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const client = useQueryClient()
  const online = useOnline()
  const [socket] = useState(createSocket)
  const [connected, setConnected] = useState(false)

  useEffect(() => {
    if (!online) {
      return undefined
    }
    let retry: ReturnType<typeof setTimeout> | undefined
    const onUp = (): void => setConnected(true)
    const onDown = (): void => {
      setConnected(false)
      if (socket.active) {
        void probeServer()
      } else {
        // The server cut or refused it, and Socket.IO gives up.
        // /me tells whether the token or the membership has ended.
        void checkSession(client)
        retry = setTimeout(() => socket.connect(), REFUSED_RETRY_MS)
      }
    }
    socket.on('connect', onUp).on('disconnect', onDown).on('connect_error', onDown).connect()
    return () => {
      clearTimeout(retry)
      socket.off('connect', onUp).off('disconnect', onDown).off('connect_error', onDown).disconnect()
      setConnected(false)
    }
  }, [client, online, socket])

  const state = useMemo(() => ({ socket, connected }), [socket, connected])
  return <SocketContext value={state}>{children}</SocketContext>
}

export const useSocket = (): SocketState => {
  const state = useContext(SocketContext)
  if (!state) {
    throw new Error('useSocket needs a SocketProvider')
  }
  return state
}

type HeardEvents = ServerEvents & { connect: () => void }

/** Calls the latest `handler` for each event. `connect` also fires after every reconnect. */
export const useSocketEvent = <Name extends keyof HeardEvents>(name: Name, handler: HeardEvents[Name]): void => {
  const socket: Socket = useSocket().socket
  const latest = useRef(handler as (...payload: unknown[]) => void)
  useEffect(() => {
    latest.current = handler as (...payload: unknown[]) => void
  })
  useEffect(() => {
    const listener = (...payload: unknown[]): void => latest.current(...payload)
    socket.on<string>(name, listener)
    return () => void socket.off<string>(name, listener)
  }, [socket, name])
}
