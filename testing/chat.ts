import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { ok } from './client'
import { createCar, createOwner, createRenter, jakarta, requestBooking } from './world'

/** A renter's request to this owner, and the conversation that it opens. `say` sends as the renter; `stored` lists it oldest first. */
export const createChat = async (server, { owner, display_name = 'Sari Wulandari' } = {}) => {
  owner ??= await createOwner(server)
  const car = await createCar(owner)
  const renter = await createRenter(server, { display_name })
  const booking = await requestBooking(server, car, jakarta('2027-03-10 10:00'), jakarta('2027-03-12 10:00'), { renter_id: renter.id })
  const id = booking.conversation_id
  const path = `/marketplace/conversations/${id}/messages`
  return {
    id, owner, car, renter, booking, path,
    say: (text, fields = {}) => ok(server.marketplace.post(path, { client_id: randomUUID(), text, ...fields })),
    stored: async () => (await ok(server.marketplace.get(`${path}?limit=200`))).items.reverse(),
    unread: async () => (await ok(owner.get(`/conversations/${id}`))).unread,
  }
}

/** A plain image, to be given a format: `await picture().png().toBuffer()`. */
export const picture = (width = 64, height = 48) => sharp({ create: { width, height, channels: 3, background: '#2a6f97' } })
