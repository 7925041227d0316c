import * as Linking from 'expo-linking'
import { useT } from '@/hooks/useT'
import { toast } from '@/services/feedback'

/** Opens the phone's dialler with a number. In `+62 (0)21`, the 0 is only for calls from inside the country. */
export const useDial = (): ((phone: string) => void) => {
  const t = useT()
  return (phone) => {
    const number = phone.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '')
    void Linking.openURL(`tel:${number}`).catch(() => toast.error(t('renter.cannotCall')))
  }
}
