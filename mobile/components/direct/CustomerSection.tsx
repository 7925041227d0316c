import type { Customer } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Avatar from '@/components/base/Avatar'
import Card from '@/components/base/Card'
import IconButton from '@/components/base/IconButton'
import Row from '@/components/base/Row'
import Section from '@/components/base/Section'
import FormText from '@/components/form/FormText'
import type { DirectBookingForm } from '@/hooks/useDirectBookingForm'
import { useRead } from '@/hooks/useRead'
import { useSettled } from '@/hooks/useSettled'
import { useT } from '@/hooks/useT'
import { suggestCustomers } from '@/services/renters'

interface CustomerRowProps {
  customer: Customer
  right?: ReactElement | null
  onPress?: () => void
}

const CustomerRow = ({ customer: { name, phone, completed_count }, ...row }: CustomerRowProps): ReactElement => {
  const t = useT()
  const facts = [phone, completed_count > 0 && t('direct.customer.rentals', { count: completed_count })]
  const subtitle = facts.filter(Boolean).join(' · ')
  return <Row left={<Avatar name={name} size={36} />} title={name} subtitle={subtitle} {...row} />
}

/** Only a help: where they cannot be loaded, a name and a phone that were here before are still recognised. */
const Suggestions = (
  { typed, onPick }: { typed: string, onPick: (customer: Customer) => void },
): ReactElement | null => {
  const t = useT()
  const text = useSettled(typed.trim())
  const { data } = useRead(suggestCustomers(text), { enabled: text !== '' })
  if (!data?.items.length || text === '') {
    return null
  }
  return (
    <View role="group" aria-label={t('direct.customer.suggestions')}>
      <Card rows>
        {data.items.map((customer) => (
          <CustomerRow key={customer.id} customer={customer} right={null} onPress={() => onPick(customer)} />
        ))}
      </Card>
    </View>
  )
}

/** A name and a phone, with the earlier customers who match the one that was typed in last. */
const CustomerSection = ({ booking: { form, control, typed } }: { booking: DirectBookingForm }): ReactElement => {
  const t = useT()
  const [known, setKnown] = useState<Customer>()
  const [typingIn, setTypingIn] = useState<'name' | 'phone'>()

  const pick = (customer?: Customer): void => {
    setKnown(customer)
    setTypingIn(undefined)
    form.setValue('name', customer?.name ?? '')
    form.setValue('phone', customer?.phone ?? '')
    form.clearErrors(['name', 'phone'])
  }

  const clear = <IconButton icon="close" label={t('direct.customer.other')} onPress={() => pick()} />
  return (
    <Section title={t('direct.customer.title')}>
      {known
        ? <Card rows><CustomerRow customer={known} right={clear} /></Card>
        : (
            <>
              <FormText
                patient
                control={control}
                name="name"
                label={t('direct.customer.name')}
                autoCapitalize="words"
                autoCorrect={false}
                autoComplete="off"
                onChange={() => setTypingIn('name')}
              />
              {typingIn === 'name' && <Suggestions typed={typed.name} onPick={pick} />}
              <FormText
                patient
                control={control}
                name="phone"
                label={t('direct.customer.phone')}
                inputMode="tel"
                autoComplete="off"
                onChange={() => setTypingIn('phone')}
              />
              {typingIn === 'phone' && <Suggestions typed={typed.phone} onPick={pick} />}
            </>
          )}
    </Section>
  )
}

export default CustomerSection
