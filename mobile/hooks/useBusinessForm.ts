import { type Business, businessFields } from '@rental/contract'
import { canonicalZone, DEFAULT_TIME_ZONE } from '@rental/rules'
import { getCalendars } from 'expo-localization'
import type { z } from 'zod'
import { useChanges } from '@/hooks/useChanges'
import { type SaveForm, useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { createBusiness, updateBusiness } from '@/services/business'

export type BusinessForm = SaveForm<z.input<typeof businessFields>, z.output<typeof businessFields>>

export const phoneZone = (): string => canonicalZone(getCalendars()[0].timeZone ?? '') ?? DEFAULT_TIME_ZONE

/** Edits `business`, or sets one up where there is none. */
export const useBusinessForm = (business?: Business, onDone?: () => void): BusinessForm => {
  const t = useT()
  const changesIn = useChanges(business, ['lat', 'lng'])
  const { name = '', city = '', address = '', phone = '', time_zone = phoneZone() } = business ?? {}
  const pin = { lat: business?.lat ?? null, lng: business?.lng ?? null }
  const payout = { bank_name: business?.bank_name ?? '', account_no: business?.account_no ?? '' }
  return useSaveForm({
    schema: businessFields,
    defaults: { name, city, address, phone, time_zone, ...pin, ...payout },
    send: (body) => (business ? updateBusiness(changesIn(body)) : createBusiness(body)),
    success: business && t('business.saved'),
    onDone,
  })
}
