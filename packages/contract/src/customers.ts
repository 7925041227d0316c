import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { anyText, pastedText, phoneField, requiredText } from './fields'
import { LIMITS } from './limits'

/** A blank phone is no phone. */
const optionalPhone = pastedText(LIMITS.nameLength).transform((phone) => phone || null).pipe(phoneField.nullable())

export const customerBody = z.object({ name: requiredText(LIMITS.nameLength), phone: optionalPhone.nullish() })

/** Someone who rents from one business directly. Its id is the `renter_id` of their bookings. */
const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  completed_count: z.int(),
})
export type Customer = z.infer<typeof customerSchema>

export const customerEndpoints = defineEndpoints({
  suggestCustomers: {
    method: 'get', path: '/customers', access: 'member',
    summary: 'The few customers who best match part of a name or of a phone number',
    query: z.object({ q: anyText(LIMITS.nameLength).default('') }),
    response: z.object({ items: z.array(customerSchema) }),
  },
  updateCustomer: {
    method: 'patch', path: '/customers/:id', access: 'member', summary: 'Correct a customer\'s name or phone number',
    body: customerBody.partial(), response: customerSchema,
  },
})
