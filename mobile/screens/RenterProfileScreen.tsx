import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import RentalCard from '@/components/renter/RentalCard'
import RenterSummary from '@/components/renter/RenterSummary'
import { useDial } from '@/hooks/useDial'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { readRenter } from '@/services/renters'

const RenterProfileScreen = ({ route: { params: { id } } }: ScreenProps<'RenterProfile'>): ReactElement => {
  const t = useT()
  const dial = useDial()
  const query = useRead(readRenter(id))
  const phone = query.data?.phone

  return (
    <Screen title={t('renter.title')} onRefresh={query.refetch} footer={phone && <Button icon="call" label={t('renter.call', { phone })} onPress={() => dial(phone)} />}>
      <QueryState query={query}>
        {(renter) => (
          <>
            <RenterSummary renter={renter} />
            <Section title={t('renter.rentals')}>
              {renter.rentals.length === 0 && <Text color="muted">{t('renter.noRentals')}</Text>}
              {renter.rentals.map((rental) => <RentalCard key={rental.id} rental={rental} />)}
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  )
}

export default RenterProfileScreen
