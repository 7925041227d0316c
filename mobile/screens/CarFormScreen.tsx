import type { ReactElement } from 'react'
import EmptyState from '@/components/base/EmptyState'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import CarEditor from '@/components/fleet/CarEditor'
import { useSession } from '@/context/SessionContext'
import { useCar } from '@/hooks/useCars'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'

const SavedCarEditor = ({ id }: { id: string }): ReactElement => {
  const t = useT()
  const query = useCar(id)
  return query.data
    ? <CarEditor car={query.data} />
    : <Screen title={t('fleet.edit')}><QueryState query={query}>{() => null}</QueryState></Screen>
}

const CarFormScreen = ({ route: { params } }: ScreenProps<'CarForm'>): ReactElement => {
  const t = useT()
  const { isOwner } = useSession()
  if (params?.id) {
    return <SavedCarEditor id={params.id} />
  }
  return isOwner
    ? <CarEditor />
    : (
        <Screen title={t('fleet.add')}>
          <EmptyState icon="block" title={t('errors.not_allowed')} message={t('fleet.emptyForStaff')} />
        </Screen>
      )
}

export default CarFormScreen
