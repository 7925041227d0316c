import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import IconButton from '@/components/base/IconButton'
import Segments from '@/components/base/Segments'
import Text from '@/components/base/Text'
import FormAmount from '@/components/form/FormAmount'
import { colors, layout, sizes, space } from '@/config/theme'
import { EDIT_ACTIONS, type EditForm } from '@/hooks/useEditForm'
import { useT } from '@/hooks/useT'

const EditActionPicker = ({ editor: { action, setAction, form, control, typed }, unitCount }: { editor: EditForm, unitCount: number }): ReactElement => {
  const t = useT()
  const count = Math.min(Number.parseInt(typed.open_units, 10) || 0, unitCount + 1)
  const step = (by: number): void => form.setValue('open_units', String(count + by), { shouldValidate: true })
  return (
    <View style={styles.picker}>
      <Segments options={EDIT_ACTIONS.map((value) => ({ value, label: t(`allotment.edit.actions.${value}`) }))} value={action} onChange={setAction} />
      {action === 'number'
        ? (
            <View style={styles.stepper}>
              <FormAmount control={control} name="open_units" label={t('allotment.edit.openUnits')} unit={t('allotment.edit.ofUnits', { count: unitCount })} inputMode="numeric" selectTextOnFocus style={layout.fill} />
              <View style={styles.steps}>
                <IconButton icon="remove-circle-outline" label={t('allotment.edit.fewer')} color={colors.link} disabled={count <= 0} onPress={() => step(-1)} />
                <IconButton icon="add-circle-outline" label={t('allotment.edit.moreUnits')} color={colors.link} disabled={count >= unitCount} onPress={() => step(1)} />
              </View>
            </View>
          )
        : <Text color="muted">{t(`allotment.edit.hints.${action}`)}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  stepper: { flexDirection: 'row', gap: space.xs },
  steps: { height: sizes.control, flexDirection: 'row', alignItems: 'center' },
})

export default EditActionPicker
