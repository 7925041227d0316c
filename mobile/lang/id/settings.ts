import type { settings as english } from '@/lang/en/settings'
import type { Translation } from '@/lang/types'

export const settings: Translation<typeof english> = {
  title: 'Pengaturan',
}
