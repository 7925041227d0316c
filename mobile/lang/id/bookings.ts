import type { bookings as english } from '@/lang/en/bookings'
import type { Translation } from '@/lang/types'

export const bookings: Translation<typeof english> = {
  title: 'Pesanan',
}
