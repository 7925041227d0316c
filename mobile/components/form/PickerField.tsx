import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import moment from 'moment'
import { type ReactElement, useState } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import Dialog from '@/components/base/Dialog'
import ShrinkToFit from '@/components/base/ShrinkToFit'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import FieldFrame, { type FieldProps, valueInset } from '@/components/form/FieldFrame'
import { colors } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'

export interface PickerFieldProps extends FieldProps {
  mode: 'date' | 'time'
  /** `2027-03-10` or `09:30`, as are `min` and `max`. */
  value: string
  /** The value as the user reads it. */
  text: string
  onChange: (value: string) => void
  min?: string
  max?: string
  /** What a screen reader calls it, where the label alone would be ambiguous. */
  name?: string
}

/**
 * The picker works in the phone's zone. A value goes in and out by its name, so no zone can shift it:
 * a day at noon, and a time on a day without a clock change.
 */
const MODES = {
  date: { pattern: 'YYYY-MM-DD', toDate: (day: string) => moment(`${day}T12:00`).toDate(), display: 'inline' },
  time: { pattern: 'HH:mm', toDate: (time: string) => moment(`2020-01-15T${time}`).toDate(), display: 'spinner' },
} as const

/** A field that opens the phone's own picker, for a day or for a time of day. */
const PickerField = ({ mode, value, text, onChange, min, max, name, ...frame }: PickerFieldProps): ReactElement => {
  const t = useT()
  const { me } = useSession()
  const [open, setOpen] = useState(false)
  const { pattern, toDate, display } = MODES[mode]
  const title = name ?? frame.label
  const picker = {
    mode,
    value: toDate(value),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(moment(date).format(pattern)),
  }

  const show = (): void => {
    Keyboard.dismiss()
    if (Platform.OS === 'android') {
      // As a component, Android's dialog would snap back to `value` at each render.
      DateTimePickerAndroid.open({ ...picker, is24Hour: true })
    } else {
      // iOS reports each turn of a wheel, so its picker stays open until Done.
      setOpen(true)
    }
  }

  return (
    <FieldFrame {...frame} floating focused={open}>
      <Touchable aria-label={title} aria-valuetext={text} onPress={show} style={styles.value}>
        <Text variant="large" numberOfLines={1}>{text}</Text>
      </Touchable>
      {open && (
        <Dialog wide title={title} closeLabel={t('common.done')} onClose={() => setOpen(false)}>
          <ShrinkToFit>
            <DateTimePicker
              {...picker}
              testID="picker"
              display={display}
              themeVariant="light"
              accentColor={colors.primary}
              // The app writes times with 24 hours, which plain English would not.
              locale={mode === 'time' && me.language === 'en' ? 'en-GB' : me.language}
            />
          </ShrinkToFit>
        </Dialog>
      )}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  value: { ...valueInset, flex: 1 },
})

export default PickerField
