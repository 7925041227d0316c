import type { ReactElement } from 'react'
import Section from '@/components/base/Section'
import PinField from '@/components/business/PinField'
import FormChoice from '@/components/form/FormChoice'
import FormText from '@/components/form/FormText'
import { type BusinessForm, phoneZone } from '@/hooks/useBusinessForm'
import { useT } from '@/hooks/useT'

const INDONESIAN_ZONES: Record<string, string> = {
  'Asia/Jakarta': 'Jakarta (WIB)',
  'Asia/Makassar': 'Makassar (WITA)',
  'Asia/Jayapura': 'Jayapura (WIT)',
}

interface BusinessFieldsProps {
  save: BusinessForm
  zoneIsFixed?: boolean
}

const BusinessFields = ({ save: { form, control }, zoneIsFixed }: BusinessFieldsProps): ReactElement => {
  const t = useT()
  const saved = form.formState.defaultValues?.time_zone ?? phoneZone()
  const zones = zoneIsFixed ? [saved] : [...new Set([saved, phoneZone(), ...Object.keys(INDONESIAN_ZONES)])]
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('business.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormText control={control} name="phone" label={t('business.phone')} patient inputMode="tel" autoComplete="tel" />
      <Section title={t('business.pickup')}>
        <FormText control={control} name="city" label={t('business.city')} autoCapitalize="words" />
        <FormText
          control={control}
          name="address"
          label={t('business.address')}
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <PinField form={form} />
      </Section>
      <FormChoice
        control={control}
        name="time_zone"
        label={t('business.timeZone')}
        helper={t('business.timeZoneHint')}
        options={zones.map((value) => ({ value, label: INDONESIAN_ZONES[value] ?? value.replaceAll('_', ' ') }))}
      />
      <Section title={t('business.payout')}>
        <FormText control={control} name="bank_name" label={t('business.bankName')} autoCapitalize="words" />
        <FormText
          control={control}
          name="account_no"
          label={t('business.accountNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Section>
    </>
  )
}

export default BusinessFields
