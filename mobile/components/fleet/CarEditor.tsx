import { type Car, fuelSchema, transmissionSchema } from '@rental/contract'
import { currencySymbol } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Screen from '@/components/base/Screen'
import Section from '@/components/base/Section'
import PhotosField from '@/components/fleet/PhotosField'
import PlatesField from '@/components/fleet/PlatesField'
import FormAmount from '@/components/form/FormAmount'
import FormChoice from '@/components/form/FormChoice'
import FormText from '@/components/form/FormText'
import SaveFooter from '@/components/form/SaveFooter'
import { layout, space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useCarForm } from '@/hooks/useCarForm'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useImageUpload } from '@/hooks/useImageUpload'
import { useT } from '@/hooks/useT'

const CarEditor = ({ car }: { car?: Car }): ReactElement => {
  const t = useT()
  const { isOwner, business } = useSession()
  const save = useCarForm(car, () => leave())
  const { form, control } = save
  const upload = useImageUpload((url) =>
    form.setValue('photos', [...form.getValues('photos') ?? [], url], { shouldDirty: true }))
  const leave = useDiscardGuard(form.formState.isDirty || upload.busy)
  const price = { control, readOnly: !isOwner, prefix: currencySymbol(business.currency) }

  return (
    <Screen title={t(car ? 'fleet.edit' : 'fleet.add')} footer={<SaveFooter save={save} disabled={upload.busy} />}>
      <View style={styles.pair}>
        <FormText
          control={control}
          name="make"
          label={t('fleet.form.make')}
          placeholder="Toyota"
          autoCapitalize="words"
          style={layout.fill}
        />
        <FormText
          control={control}
          name="model"
          label={t('fleet.form.model')}
          placeholder="Avanza"
          autoCapitalize="words"
          autoCorrect={false}
          style={layout.fill}
        />
      </View>
      <View style={styles.pair}>
        <FormAmount
          control={control}
          name="year"
          label={t('fleet.form.year')}
          inputMode="numeric"
          style={layout.fill}
        />
        <FormAmount
          control={control}
          name="seats"
          label={t('fleet.form.seats')}
          inputMode="numeric"
          style={layout.fill}
        />
      </View>
      <FormChoice
        control={control}
        name="transmission"
        label={t('fleet.form.transmission')}
        options={transmissionSchema.options.map((value) => ({ value, label: t(`fleet.transmissions.${value}`) }))}
      />
      <FormChoice
        control={control}
        name="fuel"
        label={t('fleet.form.fuel')}
        options={fuelSchema.options.map((value) => ({ value, label: t(`fleet.fuels.${value}`) }))}
      />
      <Section title={t('fleet.form.prices')}>
        <FormAmount {...price} name="daily_price" label={t('fleet.form.dailyPrice')} />
        <FormAmount
          {...price}
          name="driver_price"
          label={t('fleet.form.driverPrice')}
          helper={t(isOwner ? 'fleet.form.driverPriceHint' : 'fleet.form.ownerOnly')}
        />
      </Section>
      {!car && <Section title={t('fleet.units.title')}><PlatesField control={control} /></Section>}
      <PhotosField control={control} upload={upload} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
})

export default CarEditor
