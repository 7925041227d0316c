import { z } from 'zod'
import { roleSchema } from './accounts'
import { defineEndpoints } from './endpoint'
import { emailField, pageOf, pageQuery } from './fields'

export const memberSchema = z.object({
  id: z.string(),
  business_id: z.string(),
  user_id: z.string().nullable(),
  role: roleSchema,
  invited_email: z.string(),
  status: z.enum(['invited', 'active', 'removed']),
  created_at: z.string(),
})
export type Member = z.infer<typeof memberSchema>

export const deletionRequestSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  /** Null once it has been erased. */
  email: z.string().nullable(),
  created_at: z.string(),
  status: z.enum(['received', 'done']),
})
export type DeletionRequest = z.infer<typeof deletionRequestSchema>

export const teamEndpoints = defineEndpoints({
  listStaff: { method: 'get', path: '/staff', access: 'owner', summary: 'Members and open invitations', query: pageQuery, response: pageOf(memberSchema) },
  inviteStaff: {
    method: 'post', path: '/staff/invite', access: 'owner', summary: 'Invite someone by e-mail', creates: true,
    body: z.object({ email: emailField }), response: memberSchema,
  },
  removeStaff: { method: 'delete', path: '/staff/:id', access: 'member', summary: 'Remove a member; staff may remove only themselves' },
  requestDeletion: {
    method: 'post', path: '/deletion-requests', access: 'user', summary: 'Ask for the user\'s data to be erased; ends all their tokens', creates: true,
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
