import { useNavigation } from '@react-navigation/native'
import { type Car, endpoints } from '@rental/contract'
import { useQueryClient } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import SwitchRow from '@/components/base/SwitchRow'
import { carName } from '@/hooks/useCars'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { call } from '@/services/api'
import { confirm } from '@/services/confirm'
import { refresh, STALE_AFTER } from '@/services/queryKeys'

const CarOwnerActions = ({ car }: { car: Car }): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const client = useQueryClient()
  const params = { id: car.id }

  const show = useWrite({ send: (active: boolean) => call(endpoints.updateCar, { params, body: { active } }), stale: STALE_AFTER.stock, toastFailures: true })
  const remove = useWrite({
    send: () => call(endpoints.deleteCar, { params }),
    success: t('fleet.detail.deleted'),
    toastFailures: true,
    // Leaves before refetching, which would show that the car no longer exists.
    onDone: () => {
      if (navigation.isFocused()) {
        navigation.goBack()
      }
      void refresh(client, STALE_AFTER.stock)
    },
  })

  const askToDelete = async (): Promise<void> => {
    if (await confirm({ title: t('fleet.detail.deleteTitle', { name: carName(car) }), message: t('fleet.detail.deleteMessage'), action: t('fleet.detail.deleteAction'), danger: true })) {
      await remove.run()
    }
  }

  return (
    <Card rows>
      <SwitchRow writes icon="visibility" title={t('fleet.detail.shown')} subtitle={t('fleet.detail.shownHint')} value={car.active} disabled={show.busy} onChange={show.run} />
      <Row writes danger icon="delete-outline" title={t('fleet.detail.delete')} right={null} disabled={remove.busy} onPress={askToDelete} />
    </Card>
  )
}

export default CarOwnerActions
