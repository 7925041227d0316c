import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import BusinessStatusBanner from '@/components/business/BusinessStatusBanner'
import { useSession } from '@/context/SessionContext'

const HomeScreen = (): ReactElement => {
  const { business } = useSession()
  return <Screen title={business.name}><BusinessStatusBanner /></Screen>
}

export default HomeScreen
