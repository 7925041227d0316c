import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import PinMap from '@/components/base/PinMap'
import FieldNote from '@/components/form/FieldNote'
import { CAN_DRAW_MAP } from '@/config/settings'
import { layout } from '@/config/theme'
import type { BusinessForm } from '@/hooks/useBusinessForm'
import { useLocate } from '@/hooks/useLocate'
import { useT } from '@/hooks/useT'
import type { Pin } from '@/services/location'

const PinField = ({ form }: Pick<BusinessForm, 'form'>): ReactElement => {
  const t = useT()
  const [lat, lng, address] = useWatch({ control: form.control, name: ['lat', 'lng', 'address'] })
  const pin = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null

  const setPin = (next: Pin | null): void => {
    form.setValue('lat', next?.lat ?? null, { shouldDirty: true })
    form.setValue('lng', next?.lng ?? null, { shouldDirty: true })
  }

  const { find, busy, problem } = useLocate(setPin)

  const hint = pin ? CAN_DRAW_MAP && t('business.movePinHint') : !problem && t('business.pinHint')
  return (
    <>
      {pin && <PinMap pin={pin} label={address} onMove={setPin} />}
      {problem ? <Banner tone="warning" icon="location-off" message={problem} /> : null}
      <View>
        <View style={layout.wrap}>
          <Button
            small
            variant="secondary"
            icon="my-location"
            label={t('business.useLocation')}
            busy={busy}
            onPress={find}
          />
          {pin && <Button small variant="text" label={t('business.removePin')} onPress={() => setPin(null)} />}
        </View>
        <FieldNote helper={hint || undefined} />
      </View>
    </>
  )
}

export default PinField
