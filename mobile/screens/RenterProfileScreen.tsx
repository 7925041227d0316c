import { type ReactElement, useState } from 'react'
import Button from '@/components/base/Button'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import CustomerDialog from '@/components/renter/CustomerDialog'
import RentalCard from '@/components/renter/RentalCard'
import RenterSummary from '@/components/renter/RenterSummary'
import { useDial } from '@/hooks/useDial'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { readRenter } from '@/services/renters'

/** A renter of the marketplace's, or one of the business's own customers. */
const RenterProfileScreen = ({ route: { params: { id } } }: ScreenProps<'RenterProfile'>): ReactElement => {
  const t = useT()
  const dial = useDial()
  const query = useRead(readRenter(id))
  const [editing, setEditing] = useState(false)
  const phone = query.data?.phone
  const isCustomer = query.data?.source === 'direct'
  const edit = (): void => setEditing(true)

  return (
    <Screen
      title={t(isCustomer ? 'renter.customer.title' : 'renter.title')}
      actions={isCustomer ? [{ icon: 'edit', label: t('renter.customer.edit'), writes: true, onPress: edit }] : []}
      onRefresh={query.refetch}
      footer={phone && <Button icon="call" label={t('renter.call', { phone })} onPress={() => dial(phone)} />}
    >
      <QueryState query={query}>
        {(renter) => (
          <>
            <RenterSummary renter={renter} />
            <Section title={t(isCustomer ? 'renter.customer.rentals' : 'renter.rentals')}>
              {renter.rentals.length === 0 && <Text color="muted">{t('renter.noRentals')}</Text>}
              {renter.rentals.map((rental) => <RentalCard key={rental.id} rental={rental} />)}
            </Section>
            {editing && <CustomerDialog customer={renter} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  )
}

export default RenterProfileScreen
