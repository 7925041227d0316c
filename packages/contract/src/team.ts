import { z } from 'zod'
import { meSchema, roleSchema } from './accounts'
import { defineEndpoints } from './endpoint'
import { emailField, pageOf, pageQuery } from './fields'

const memberSchema = z.object({
  id: z.string(),
  business_id: z.string(),
  user_id: z.string().nullable(),
  role: roleSchema,
  invited_email: z.string(),
  status: z.enum(['invited', 'active', 'removed']),
  created_at: z.string(),
})
export type Member = z.infer<typeof memberSchema>

/** An open invitation, as its invitee sees it. `id` is the member's. */
const invitationSchema = z.object({
  id: z.string(),
  business_name: z.string(),
  business_city: z.string(),
  /** The owner's address. Anyone can give a business any name, but this was proved by a code. */
  invited_by: z.string(),
})
export type Invitation = z.infer<typeof invitationSchema>

const deletionRequestSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  /** Null once it has been erased. */
  email: z.string().nullable(),
  created_at: z.string(),
  status: z.enum(['received', 'done']),
})
export type DeletionRequest = z.infer<typeof deletionRequestSchema>

export const teamEndpoints = defineEndpoints({
  listStaff: {
    method: 'get', path: '/staff', access: 'owner', summary: 'Members and open invitations', query: pageQuery,
    response: pageOf(memberSchema),
  },
  inviteStaff: {
    method: 'post', path: '/staff/invite', access: 'owner', summary: 'Invite someone by e-mail', creates: true,
    body: z.object({ email: emailField }), response: memberSchema,
  },
  removeStaff: {
    method: 'delete', path: '/staff/:id', access: 'member',
    summary: 'Remove a member; staff may remove only themselves',
  },
  listInvitations: {
    method: 'get', path: '/invitations', access: 'user', summary: 'The user\'s open invitations, newest first',
    response: z.object({ items: z.array(invitationSchema) }),
  },
  acceptInvitation: {
    method: 'post', path: '/invitations/:id/accept', access: 'user', response: meSchema,
    summary: 'Join the business as staff; 409 for a user who has a business',
  },
  declineInvitation: {
    method: 'post', path: '/invitations/:id/decline', access: 'user', response: meSchema,
    summary: 'Turn an invitation down',
  },
  requestDeletion: {
    method: 'post', path: '/deletion-requests', access: 'user',
    summary: 'Ask for the user\'s data to be erased; ends all their tokens', creates: true,
    response: deletionRequestSchema,
  },
  adminListDeletionRequests: {
    method: 'get', path: '/admin/deletion-requests', access: 'admin', summary: 'List deletion requests, newest first',
    query: pageQuery, response: pageOf(deletionRequestSchema),
  },
  adminCompleteDeletion: {
    method: 'post', path: '/admin/deletion-requests/:id/complete', access: 'admin', summary: 'Erase the person\'s data',
    response: deletionRequestSchema,
  },
})
