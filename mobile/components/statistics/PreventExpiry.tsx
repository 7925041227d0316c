import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import CardTitle from '@/components/statistics/CardTitle'
import { useT } from '@/hooks/useT'

/** The two things that get a request answered within its hour. For owners. */
const PreventExpiry = (): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  return (
    <Card rows>
      <CardTitle inset title={t('statistics.prevent.title')} />
      <Row
        icon="notifications-active"
        title={t('statistics.prevent.notifications')}
        onPress={() => navigation.navigate('Settings')}
      />
      <Row icon="group-add" title={t('statistics.prevent.staff')} onPress={() => navigation.navigate('Staff')} />
    </Card>
  )
}

export default PreventExpiry
