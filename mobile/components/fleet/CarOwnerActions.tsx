import { useNavigation } from '@react-navigation/native'
import type { Car } from '@rental/contract'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import SwitchRow from '@/components/base/SwitchRow'
import { carName } from '@/hooks/useCars'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { deleteCar, updateCar } from '@/services/cars'
import { confirm } from '@/services/confirm'

const CarOwnerActions = ({ car }: { car: Car }): ReactElement => {
  const t = useT()
  const navigation = useNavigation()

  const show = useWrite({ send: (active: boolean) => updateCar(car.id, { active }), toastFailures: true })
  const remove = useWrite({
    send: () => deleteCar(car.id),
    success: t('fleet.detail.deleted'),
    toastFailures: true,
    onDone: () => {
      if (navigation.isFocused()) {
        navigation.goBack()
      }
    },
  })

  const askToDelete = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('fleet.detail.deleteTitle', { name: carName(car) }),
      message: t('fleet.detail.deleteMessage'),
      action: t('fleet.detail.deleteAction'),
      danger: true,
    })
    if (confirmed) {
      await remove.run()
    }
  }

  return (
    <Card rows>
      <SwitchRow
        writes
        icon="visibility"
        title={t('fleet.detail.shown')}
        subtitle={t('fleet.detail.shownHint')}
        value={car.active}
        disabled={show.busy}
        onChange={show.run}
      />
      <Row
        writes
        danger
        icon="delete-outline"
        title={t('fleet.detail.delete')}
        right={null}
        disabled={remove.busy}
        onPress={askToDelete}
      />
    </Card>
  )
}

export default CarOwnerActions
