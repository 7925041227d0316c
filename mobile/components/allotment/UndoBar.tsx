import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import Icon from '@/components/base/Icon'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import SaveError from '@/components/form/SaveError'
import { colors, layout, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { type LastEdit, lastEditStore } from '@/hooks/useLastEdit'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { undoEdit } from '@/services/allotment'
import { toast } from '@/services/feedback'

const dismiss = (): void => lastEditStore.set(null)

/** Stays until it is used or closed, so there is time to check the calendar first. */
const UndoBar = ({ edit }: { edit: LastEdit }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const undo = useWrite({
    send: () => undoEdit(edit.id),
    success: t('allotment.edit.undone'),
    onDone: dismiss,
    onFail: ({ code }) => {
      if (code === 'already_handled') {
        toast.error(t('allotment.edit.cannotUndo'))
        dismiss()
      }
      return code === 'already_handled'
    },
  })
  return (
    <>
      <SaveError write={undo} />
      <View aria-live="polite" style={styles.bar}>
        <Icon name="check-circle" size={20} color={colors.success} />
        <View style={styles.texts}>
          <Text variant="label">{t(edit.carId ? 'allotment.edit.saved' : 'allotment.edit.fleetSaved')}</Text>
          <Text variant="caption" color="muted">{format.dayRange(edit)}</Text>
        </View>
        <Button small writes variant="text" label={t('allotment.edit.undo')} busy={undo.busy} onPress={undo.run} />
        <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  bar: { ...layout.row, gap: space.xs, marginVertical: -space.xs, marginRight: -space.sm },
  texts: { flex: 1, paddingLeft: space.xs },
})

export default UndoBar
