import { act, screen, waitFor } from '@testing-library/react-native'
import { focusManager } from '@tanstack/react-query'
import { navigationRef } from '@/navigation/routes'
import { signOut } from '@/services/account'
import { deliverLocally, pushService } from '@/services/push'
import { createChat } from '../../testing/chat'
import { createOwner } from '../../testing/world'
import { device, fill, press, renderApp, server } from './support/app'
import { ChatEmitter } from './support/emitter'

let mockSocket
jest.mock('@/services/socket', () => ({ createSocket: () => mockSocket }))

beforeEach(() => {
  mockSocket = new ChatEmitter()
  focusManager.setFocused(true)
})

const openThread = async (business?) => {
  const chat = await createChat(server, { owner: await createOwner(server, business) })
  await renderApp(chat.owner, 'ChatThread', { id: chat.id })
  await screen.findByText('No messages yet')
  // Once this shows, the refetch that follows connecting is over. It would replace messages that only the emitter knows.
  const first = await chat.say('Halo')
  await act(async () => mockSocket.accept())
  await screen.findByText('Halo')
  return { chat, first, reply: (text) => act(() => mockSocket.deliver({ chat_channel_id: chat.id, text })) }
}

const readMarks = () => mockSocket.payloadsOf('conversation:read').map(({ message_id }) => message_id)

test('a thread joins its channel, sends, shows the reply and marks it read', async () => {
  const { chat, reply } = await openThread()
  expect(mockSocket.payloadsOf('channel:join')).toEqual([{ chat_channel_id: chat.id }])
  await fill({ Message: '  Ready at ten ' })
  await press('Send')
  await screen.findByText('Ready at ten')
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''))

  const { id } = await reply('Thanks')
  await screen.findByText('Thanks')
  expect(screen.getAllByTestId('message')).toHaveLength(3)
  await waitFor(() => expect(readMarks().at(-1)).toBe(id))

  await fill({ Message: 'Later' })
  await act(async () => mockSocket.disconnect())
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('a reply is not marked read while the app is in the background', async () => {
  const { first, reply } = await openThread()
  await act(async () => focusManager.setFocused(false))
  const { id } = await reply('Unseen')
  await screen.findByText('Unseen')
  expect(readMarks().at(-1)).toBe(first.id)
  await act(async () => focusManager.setFocused(true))
  await waitFor(() => expect(readMarks().at(-1)).toBe(id))
})

test('a refused text keeps its client_id until it is edited or stored', async () => {
  await openThread()
  const sendAs = async (text, button) => {
    const before = mockSocket.payloadsOf('message:send').length
    await fill({ Message: text })
    await press(button)
    await waitFor(() => expect(mockSocket.payloadsOf('message:send')).toHaveLength(before + 1))
    await screen.findByRole('button', { name: 'Send' })
    return mockSocket.payloadsOf('message:send').at(-1).client_id
  }
  mockSocket.refusal = 'unavailable'
  const first = await sendAs('At ten', 'Send')
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('At ten')
  expect([await sendAs('At ten', 'Retry'), await sendAs('At ten', 'Send')]).toEqual([first, first])

  mockSocket.refusal = null
  expect(new Set([first, await sendAs('At nine', 'Send'), await sendAs('At nine', 'Send')]).size).toBe(3)
})

test('a text past the limit says so, and is not cut', async () => {
  await openThread()
  await fill({ Message: 'x'.repeat(4002) })
  await screen.findByText('The message is 2 characters too long')
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('the business\'s pin is shared without asking for the location', async () => {
  await openThread({ lat: -6.2, lng: 106.8 })
  await press('Share pickup location')
  await press('Share')
  await waitFor(() => expect(mockSocket.payloadsOf('message:send')).toMatchObject([{ location: { lat: -6.2, lng: 106.8 } }]))
  expect(device.locationAsked).toBe(0)
})

test('with no pin of its own, a business shares the phone\'s location if that is allowed', async () => {
  await openThread()
  const { position } = device
  device.position = null
  await press('Share pickup location')
  await press('Use my location')
  await screen.findByText(/Location is not allowed.*Type the address instead/)
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled()

  device.position = position
  await press('Use my location')
  await press('Share')
  await waitFor(() => expect(mockSocket.payloadsOf('message:send')).toMatchObject([{ location: { lat: position.latitude, lng: position.longitude } }]))
})

test('the push token is sent, a push opens its booking, and signing out unregisters', async () => {
  const { owner, booking } = await createChat(server)
  await renderApp(owner)
  await act(async () => mockSocket.accept())
  const token = await pushService.register()
  const recorded = () => server.sql('select token from devices where token = $1', [token])
  await waitFor(async () => expect(await recorded()).toHaveLength(1))

  await act(async () => deliverLocally({ kind: 'request', id: booking.id }))
  await press(/New request/)
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'BookingDetail', params: { id: booking.id } })

  await act(signOut)
  const handler = jest.fn()
  const stopListening = pushService.onMessage(handler)
  deliverLocally({ kind: 'request', id: booking.id })
  stopListening()
  expect(handler).not.toHaveBeenCalled()
  await waitFor(async () => expect(await recorded()).toEqual([]))
})
