import type { statistics as english } from '@/lang/en/statistics'
import type { Translation } from '@/lang/types'

export const statistics: Translation<typeof english> = {
  title: 'Statistik',
}
