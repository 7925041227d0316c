import type { ReactElement } from 'react'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import HomeList from '@/components/home/HomeList'
import { useSession } from '@/context/SessionContext'
import { useHome } from '@/hooks/useHome'
import { useNewBookingAction } from '@/hooks/useNewBookingAction'

const HomeScreen = (): ReactElement => {
  const { business } = useSession()
  const { query, rest } = useHome()
  const newBooking = useNewBookingAction()
  return (
    <Screen title={business.name} actions={[newBooking]} scroll={false}>
      <QueryState query={query}>{(home) => <HomeList home={home} rest={rest} onRefresh={query.refetch} />}</QueryState>
    </Screen>
  )
}

export default HomeScreen
