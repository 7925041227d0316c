import { endpoints } from '@rental/contract'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Dialog from '@/components/base/Dialog'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import FieldNote from '@/components/form/FieldNote'
import FormText from '@/components/form/FormText'
import SaveError from '@/components/form/SaveError'
import { colors, sizes } from '@/config/theme'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { rateRenter } from '@/services/renters'

const STARS = [1, 2, 3, 4, 5]

interface RatingDialogProps {
  bookingId: string
  /** Which rental this is. */
  summary: string
  onClose: () => void
}

const RatingDialog = ({ bookingId, summary, onClose }: RatingDialogProps): ReactElement => {
  const t = useT()
  const save = useSaveForm({
    schema: endpoints.createReview.body,
    defaults: { booking_id: bookingId, rating: 0, note: '' },
    send: rateRenter,
    success: t('renter.rated'),
    onDone: onClose,
  })
  const { field, fieldState } = useController({ control: save.control, name: 'rating' })

  return (
    <Dialog
      title={t('renter.rate')}
      dirty={save.form.formState.isDirty}
      onClose={onClose}
      action={{ label: t('common.save'), writes: true, busy: save.busy, onPress: save.submit }}
    >
      <Text color="muted">{summary}</Text>
      <View>
        <View role="radiogroup" aria-label={t('renter.rating')} style={styles.stars}>
          {STARS.map((count) => (
            <Touchable
              key={count}
              role="radio"
              aria-label={t('renter.stars', { count })}
              aria-checked={count === field.value}
              onPress={() => field.onChange(count)}
            >
              <Icon
                name={count <= field.value ? 'star' : 'star-outline'}
                size={sizes.touch}
                color={count <= field.value ? colors.brand : colors.outline}
              />
            </Touchable>
          ))}
        </View>
        <FieldNote error={fieldState.error?.message} />
      </View>
      <FormText control={save.control} name="note" label={t('renter.note')} helper={t('renter.rateHint')} multiline />
      <SaveError write={save} />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'space-evenly' },
})

export default RatingDialog
