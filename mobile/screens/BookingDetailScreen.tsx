import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const BookingDetailScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('tabs.Bookings')} />
}

export default BookingDetailScreen
