import { z } from 'zod'

export const renterSchema = z.object({
  id: z.string(),
  display_name: z.string(),
  photo_url: z.string().nullable(),
  phone: z.string().nullable(),
  id_verified: z.boolean(),
  licence_verified: z.boolean(),
  phone_verified: z.boolean(),
  member_since: z.string(),
  completed_count: z.int(),
  cancel_count: z.int(),
  avg_rating: z.number().nullable(),
  rating_count: z.int(),
})
export type Renter = z.infer<typeof renterSchema>
