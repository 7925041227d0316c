import DateTimePicker from '@react-native-community/datetimepicker'
import type { Day } from '@rental/rules'
import moment from 'moment'
import { type ReactElement, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import Dialog from '@/components/base/Dialog'
import FieldFrame, { type FieldProps, valueInset } from '@/components/form/FieldFrame'
import { colors } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

export interface DayFieldProps extends FieldProps {
  value: Day
  onChange: (day: Day) => void
  min?: Day
  max?: Day
}

/** The picker works in the phone's zone, and a day goes in and out by its name, so no zone can shift it. */
const atNoon = (day: Day): Date => moment(day).hour(12).toDate()

const DayField = ({ value, onChange, min, max, ...frame }: DayFieldProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { me } = useSession()
  const [open, setOpen] = useState(false)
  const close = (): void => setOpen(false)
  const isIos = Platform.OS === 'ios'

  const picker = open && (
    <DateTimePicker
      testID="day-picker"
      mode="date"
      display={isIos ? 'inline' : 'default'}
      themeVariant="light"
      accentColor={colors.primary}
      locale={me.language}
      value={atNoon(value)}
      minimumDate={min ? atNoon(min) : undefined}
      maximumDate={max ? atNoon(max) : undefined}
      onDismiss={close}
      onValueChange={(_, date) => {
        // iOS also reports a turn of the year wheel, so there the calendar stays open until Done.
        setOpen(isIos)
        onChange(moment(date).format('YYYY-MM-DD'))
      }}
    />
  )

  return (
    <FieldFrame {...frame} floating focused={open}>
      <Touchable aria-label={frame.label} aria-valuetext={format.day(value)} onPress={() => setOpen(true)} style={styles.value}>
        <Text variant="large" numberOfLines={1}>{format.day(value, 'D MMM YYYY')}</Text>
      </Touchable>
      {picker && isIos ? <Dialog title={frame.label} closeLabel={t('common.done')} onClose={close}>{picker}</Dialog> : picker}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  value: { ...valueInset, flex: 1 },
})

export default DayField
