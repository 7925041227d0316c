import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { anyText, idField, latField, lngField, pageOf, pageQuery, requiredText, under, uploadUrlField } from './fields'
import { LIMITS } from './limits'
import { PROBLEMS } from './problems'
import { renterSchema } from './renters'

const messageSchema = z.object({
  id: z.string(),
  /** Rises with each message of a conversation, in the order they were stored. */
  position: z.int(),
  chat_channel_id: z.string(),
  client_id: z.string(),
  sender: z.enum(['business', 'renter']),
  text: z.string().nullable(),
  image_url: z.string().nullable(),
  location: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  created_at: z.string(),
})
export type Message = z.infer<typeof messageSchema>

const conversationSchema = z.object({
  id: z.string(),
  business_id: z.string(),
  renter_id: z.string(),
  /** The renter's latest request. */
  booking_id: z.string().nullable(),
  chat_channel_id: z.string(),
  last_message_at: z.string(),
  unread: z.int(),
  renter: renterSchema.pick({ id: true, display_name: true, photo_url: true }),
  last_message: messageSchema.nullable(),
})
export type Conversation = z.infer<typeof conversationSchema>

export const channelPayload = z.object({ chat_channel_id: z.string() })

export const readPayload = channelPayload.extend({
  /** The newest message that the reader has seen: later ones stay unread. Without it, all count as read. */
  message_id: idField.optional(),
})

const messageBody = (imageField: z.ZodType<string, string>): z.ZodType<MessageDraft, MessageDraft> => z.object({
  client_id: requiredText(100),
  text: requiredText(LIMITS.messageLength).nullish(),
  image_url: imageField.nullish(),
  location: z.object({ lat: latField, lng: lngField }).nullish(),
}).refine(
  (body) => [body.text, body.image_url, body.location].filter(Boolean).length === 1,
  under('text', 'one_kind_of_message'),
)

/** A message as its sender gives it, with one of text, image and location. */
export type MessageDraft = Pick<Message, 'client_id'> & Partial<Pick<Message, 'text' | 'image_url' | 'location'>>

export const businessMessageBody = messageBody(uploadUrlField)

/** Renters cannot upload here, so their images live on the marketplace, as their photos do. */
const renterMessageBody = messageBody(anyText(2000).regex(/^(https:\/\/|\/)\S+$/i, PROBLEMS.unknown_image))

export const chatEndpoints = defineEndpoints({
  listConversations: {
    method: 'get', path: '/conversations', access: 'member', summary: 'Conversations, latest message first',
    query: pageQuery, response: pageOf(conversationSchema),
  },
  countUnreadChats: {
    method: 'get', path: '/unread-chats', access: 'member', summary: 'How many conversations have unread messages',
    response: z.object({ count: z.int() }),
  },
  readConversation: {
    method: 'get',
    path: '/conversations/:id',
    access: 'member',
    summary: 'One conversation',
    response: conversationSchema,
  },
  listMessages: {
    method: 'get', path: '/conversations/:id/messages', access: 'member', summary: 'Messages, newest first',
    query: pageQuery, response: pageOf(messageSchema),
  },
  listMessagesAsRenter: {
    method: 'get', path: '/marketplace/conversations/:id/messages', access: 'marketplace',
    summary: 'Messages, newest first',
    query: pageQuery, response: pageOf(messageSchema),
  },
  sendMessageAsRenter: {
    method: 'post', path: '/marketplace/conversations/:id/messages', access: 'marketplace',
    summary: 'Send the renter\'s message; a repeated client_id stores nothing new',
    creates: true, body: renterMessageBody, response: messageSchema,
  },
})
