import { useNavigation, useRoute } from '@react-navigation/native'
import { type Block, blockBody, blockReasonSchema, type Car, withinReach } from '@rental/contract'
import { type Day, dayCount, type DayRange, laterDay } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { useWatch } from 'react-hook-form'
import BlockOutcome from '@/components/allotment/BlockOutcome'
import PeriodFields from '@/components/allotment/PeriodFields'
import UnitPicker from '@/components/allotment/UnitPicker'
import Card from '@/components/base/Card'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import SwitchRow from '@/components/base/SwitchRow'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import FormChoice from '@/components/form/FormChoice'
import FormText from '@/components/form/FormText'
import SaveFooter from '@/components/form/SaveFooter'
import { carName, liveUnits } from '@/hooks/useCars'
import { useChanges } from '@/hooks/useChanges'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { createBlock, previewBlock, updateBlock } from '@/services/blocks'
import { toast } from '@/services/feedback'

interface BlockEditorProps {
  car: Car
  /** Where a new block starts. An edit reaches no further back. */
  day: Day
  /** The one to edit. */
  block?: Block
}

/** The screen that blocks a unit, or edits a block. Save waits until the bookings at risk are on show. */
const BlockEditor = ({ car, day, block }: BlockEditorProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { params } = useRoute<ScreenProps<'BlockUnit'>['route']>()
  const navigation = useNavigation<ScreenProps<'BlockUnit'>['navigation']>()
  const units = liveUnits(car)
  const firstUnit = units.find(({ id }) => id === params.unitId || units.length === 1)
  const schema = blockBody.check(...withinReach(useToday()))
  const opened = block
    ? { ...block, from: laterDay(block.from, day) }
    : { unit_id: firstUnit?.id ?? '', from: day, to: day, reason: params.reason ?? 'service', note: null }
  const [lastDay, setLastDay] = useState(opened.to ?? opened.from)
  const changesIn = useChanges(opened)

  const save = useSaveForm({
    schema,
    defaults: {
      unit_id: opened.unit_id,
      from: opened.from,
      to: opened.to,
      reason: opened.reason,
      note: opened.note ?? '',
    },
    send: (body) => (block ? updateBlock(car.id, block.id, changesIn(body)) : createBlock(car.id, body)),
    onDone: () => {
      const outcome = block ? 'changed' : 'saved'
      toast.success(t(`allotment.block.${outcome}${atRisk > 0 ? 'AtRisk' : ''}`, { count: atRisk }))
      leave()
    },
  })
  const { form, control } = save
  const { errors } = form.formState
  const { unit_id = '', from = day, to = null, note = '' } = useWatch({ control })
  const leave = useDiscardGuard(note?.trim() !== (opened.note ?? ''))

  const sound = schema.safeParse({ unit_id, from, to }).success
  const preview = useRead(previewBlock(car.id, { unit_id, from, to, block_id: block?.id }), { enabled: sound })
  const atRisk: number = preview.data?.at_risk.length ?? 0

  const setPeriod = (range: DayRange, openEnded: boolean): void => {
    setLastDay(range.to)
    form.setValue('from', range.from)
    form.setValue('to', openEnded ? null : range.to)
    void form.trigger(['from', 'to'])
  }

  // A rental is a booking: as a block it would have no customer, handover or money.
  const enterAsBooking = (): void => navigation.replace('DirectBooking', {
    carId: car.id, unitId: unit_id || undefined, date: from, days: dayCount({ from, to: lastDay }),
  })

  // A block that is stored as rented outside may stay so; no other becomes one.
  const reasons = blockReasonSchema.options.filter((reason) =>
    reason !== 'rented_outside' || !block || block.reason === reason)

  return (
    <Screen
      title={t(block ? 'allotment.block.edit' : 'allotment.block.title')}
      subtitle={block ? `${block.plate} · ${carName(car)}` : carName(car)}
      footer={(
        <>
          {atRisk > 0 && <Tag tone="danger" icon="warning" label={t('allotment.block.atRisk', { count: atRisk })} />}
          <SaveFooter save={save} disabled={sound && !preview.data} />
        </>
      )}
    >
      {!block && (
        <UnitPicker
          units={units}
          value={unit_id}
          error={errors.unit_id && t('allotment.block.chooseUnit')}
          onPick={(id) => form.setValue('unit_id', id, { shouldValidate: true })}
        />
      )}
      {block && block.from < day && (
        <Text color="muted">{t('allotment.block.begun', { day: format.day(block.from) })}</Text>
      )}
      <FormChoice
        control={control}
        name="reason"
        label={t('allotment.block.reason')}
        options={reasons.map((value) => ({ value, label: t(`allotment.block.reasons.${value}`) }))}
        instead={block ? undefined : { rented_outside: enterAsBooking }}
      />
      <PeriodFields
        value={{ from, to: lastDay }}
        openEnded={to === null}
        errors={errors}
        onChange={(range) => setPeriod(range, to === null)}
      />
      <Card rows>
        <SwitchRow
          title={t('allotment.block.openEnded')}
          value={to === null}
          onChange={(openEnded) => setPeriod({ from, to: lastDay }, openEnded)}
        />
      </Card>
      <FormText control={control} name="note" label={t('allotment.edit.note')} />
      {sound && <QueryState query={preview}>{(data) => <BlockOutcome preview={data} />}</QueryState>}
    </Screen>
  )
}

export default BlockEditor
