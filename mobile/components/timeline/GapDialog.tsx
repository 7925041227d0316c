import { useNavigation } from '@react-navigation/native'
import type { TimelineUnit } from '@rental/contract'
import { clockAt, instantAt, timeOfDay } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import Card from '@/components/base/Card'
import Dialog from '@/components/base/Dialog'
import Row from '@/components/base/Row'
import Text from '@/components/base/Text'
import type { GapTap } from '@/components/timeline/TimelineRow'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { serverNow } from '@/services/clock'
import { firstStart, startInGap } from '@/utils/firstTimes'
import type { TimelineScale } from '@/utils/timeline'

interface GapDialogProps extends GapTap {
  unit: TimelineUnit
  scale: TimelineScale
  onClose: () => void
}

/** Offers a booking or a block in the free time that was tapped. */
const GapDialog = ({ unit, gap, at, scale, onClose }: GapDialogProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const { time_zone: zone, turnaround_minutes } = useSession().business
  const [clock] = useState(() => clockAt(serverNow(), zone))
  const date = format.dayOf(at)
  const hour = instantAt(date, `${timeOfDay(at, zone).slice(0, 2)}:00`, zone)
  // Among whole days a finger covers many hours, so it means the day.
  const wishes = scale === 'hours' ? [hour] : [Date.parse(firstStart({ date }, clock)), hour]
  const startAt = new Date(startInGap(gap, wishes, turnaround_minutes)).toISOString()
  const target = { carId: unit.car_model_id, unitId: unit.id, date }

  const book = (): void => {
    onClose()
    navigation.navigate('DirectBooking', { ...target, startAt })
  }
  const block = (): void => {
    onClose()
    navigation.navigate('BlockUnit', target)
  }
  return (
    <Dialog title={unit.plate} onClose={onClose}>
      {gap.endsAtBar && (
        <Text color="muted">{t('allotment.timeline.freeUntil', { time: format.dateTime(gap.end) })}</Text>
      )}
      <Card rows>
        <Row
          writes
          icon="add"
          title={t('allotment.timeline.book')}
          subtitle={format.dateTime(startAt)}
          onPress={book}
        />
        {date >= clock.today && (
          <Row writes icon="build" title={t('allotment.block.short')} subtitle={format.day(date)} onPress={block} />
        )}
      </Card>
    </Dialog>
  )
}

export default GapDialog
