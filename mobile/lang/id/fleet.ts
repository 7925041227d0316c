import type { fleet as english } from '@/lang/en/fleet'
import type { Translation } from '@/lang/types'

export const fleet: Translation<typeof english> = {
  title: 'Armada',
}
