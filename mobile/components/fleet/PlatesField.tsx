import { LIMITS } from '@rental/contract'
import { readPlateList } from '@rental/rules'
import { type ReactElement, useMemo } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import FormText from '@/components/form/FormText'
import { space } from '@/config/theme'
import type { CarForm } from '@/hooks/useCarForm'
import { useT } from '@/hooks/useT'

/** A list of plates, typed or pasted. Under it is each unit that saving will make, and what was left out. */
const PlatesField = ({ control }: Pick<CarForm, 'control'>): ReactElement => {
  const t = useT()
  const typed = useWatch({ control, name: 'plates' })
  const { plates, leftOut } = useMemo(() => readPlateList(typed), [typed])
  const count = plates.length
  return (
    <>
      <FormText
        control={control}
        name="plates"
        label={t('fleet.form.plates')}
        helper={count > 0 ? t('fleet.form.plateCount', { count }) : t('fleet.form.platesHint')}
        placeholder="B 1234 XY"
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {count > 0 && (
        <View testID="plates" style={styles.plates}>
          {plates.slice(0, LIMITS.unitsPerCar).map((plate, index) => (
            <Tag key={index} icon="directions-car" label={plate} />
          ))}
        </View>
      )}
      {leftOut.length > 0 && (
        <Text variant="caption" color="muted" numberOfLines={4} style={styles.note}>
          {t('fleet.form.leftOut', { texts: [...new Set(leftOut)].join(', ') })}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  plates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingHorizontal: space.xs },
  note: { paddingHorizontal: space.xs },
})

export default PlatesField
