import type { ReactElement } from 'react'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import HomeList from '@/components/home/HomeList'
import { useSession } from '@/context/SessionContext'
import { useRead } from '@/hooks/useRead'
import { readHome } from '@/services/home'

const HomeScreen = (): ReactElement => {
  const { business } = useSession()
  const home = useRead(readHome())
  return (
    <Screen title={business.name} scroll={false}>
      <QueryState query={home}>{(data) => <HomeList home={data} onRefresh={home.refetch} />}</QueryState>
    </Screen>
  )
}

export default HomeScreen
