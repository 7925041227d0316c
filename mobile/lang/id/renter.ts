import type { renter as english } from '@/lang/en/renter'
import type { Translation } from '@/lang/types'

export const renter: Translation<typeof english> = {
  title: 'Penyewa',
}
