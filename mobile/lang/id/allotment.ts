import type { allotment as english } from '@/lang/en/allotment'
import type { Translation } from '@/lang/types'

export const allotment: Translation<typeof english> = {
  title: 'Alokasi',
}
