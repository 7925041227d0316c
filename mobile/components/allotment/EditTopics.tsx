import { type Car, LIMITS } from '@rental/contract'
import { currencySymbol } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import CountField from '@/components/allotment/CountField'
import TopicToggles from '@/components/allotment/TopicToggles'
import Segments from '@/components/base/Segments'
import Text from '@/components/base/Text'
import FormAmount from '@/components/form/FormAmount'
import { space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { liveUnits } from '@/hooks/useCars'
import type { EditForm } from '@/hooks/useEditForm'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import type { EditTopic, PriceAction, UnitsAction } from '@/utils/typedEdit'

interface TopicProps {
  editor: EditForm
  /** Absent in an edit of the fleet, where no one number or price suits every car. */
  car?: Car
}

const Units = ({ editor, car }: TopicProps): ReactElement => {
  const t = useT()
  const { units } = editor.choices
  const unitCount = car ? liveUnits(car).length : 0
  const actions: UnitsAction[] = car ? ['close', 'open', 'number', 'clear'] : ['close', 'reopen']
  return (
    <>
      <Segments<UnitsAction | 'none'>
        options={actions.map((value) => ({ value, label: t(`allotment.edit.actions.${value}`) }))}
        value={units ?? 'none'}
        // A limit is not meant to reopen a day, where the other actions are.
        onChange={(action) => action !== 'none' && editor.choose({ units: action, keepClosed: action === 'number' })}
      />
      {units === 'number' && (
        <CountField
          editor={editor}
          name="open_units"
          min={0}
          max={unitCount}
          label={t('allotment.edit.openUnits')}
          unit={t('allotment.edit.ofUnits', { count: unitCount })}
          steps={{ fewer: t('allotment.edit.fewer'), more: t('allotment.edit.moreUnits') }}
        />
      )}
      {units && units !== 'number' && <Text color="muted">{t(`allotment.edit.hints.${units}`)}</Text>}
    </>
  )
}

const Price = ({ editor, car }: TopicProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { business } = useSession()
  const { price } = editor.choices
  const actions: PriceAction[] = car ? ['set', 'raise', 'lower', 'usual'] : ['raise', 'lower', 'usual']
  const usual = car && format.money(car.daily_price)
  return (
    <>
      <Segments
        options={actions.map((value) => ({ value, label: t(`allotment.edit.price.actions.${value}`) }))}
        value={price}
        onChange={(action) => editor.choose({ price: action })}
      />
      {price === 'set' && (
        <FormAmount
          patient
          control={editor.control}
          name="daily_price"
          label={t('allotment.edit.price.perDay')}
          prefix={currencySymbol(business.currency)}
          helper={usual && t('allotment.day.usualPrice', { price: usual })}
        />
      )}
      {(price === 'raise' || price === 'lower') && (
        <FormAmount
          control={editor.control}
          name="price_percent"
          inputMode="numeric"
          label={t(`allotment.edit.price.${price}By`)}
          unit="%"
          helper={usual ? t('allotment.edit.price.ofUsual', { price: usual }) : t('allotment.edit.price.ofEachUsual')}
        />
      )}
      {price === 'usual' && <Text color="muted">{t('allotment.edit.price.usualHint')}</Text>}
    </>
  )
}

const MinDays = ({ editor }: TopicProps): ReactElement => {
  const t = useT()
  return (
    <CountField
      {...LIMITS.minDays}
      editor={editor}
      name="min_days"
      label={t('allotment.edit.minDays.label')}
      unit={t('allotment.edit.minDays.unit')}
      helper={t('allotment.edit.minDays.hint')}
      steps={{ fewer: t('allotment.edit.minDays.fewer'), more: t('allotment.edit.minDays.more') }}
    />
  )
}

const Handover = ({ editor }: TopicProps): ReactElement => {
  const t = useT()
  const { handover } = editor.choices
  return (
    <>
      <Segments
        options={(['stop', 'allow'] as const).map((value) => ({ value, label: t(`allotment.edit.handover.${value}`) }))}
        value={handover}
        onChange={(action) => editor.choose({ handover: action })}
      />
      <Text color="muted">{t(`allotment.edit.handover.${handover}Hint`)}</Text>
    </>
  )
}

const PANELS: Record<EditTopic, (props: TopicProps) => ReactElement> = {
  units: Units,
  price: Price,
  minDays: MinDays,
  handover: Handover,
}

/** What the edit changes: a toggle for each topic, and the fields of those that are ticked. */
const EditTopics = (props: TopicProps): ReactElement => {
  const t = useT()
  const { choices: { topics }, choose } = props.editor
  return (
    <View style={styles.topics}>
      <TopicToggles value={topics} onChange={(ticked) => choose({ topics: ticked })} />
      {topics.map((topic) => {
        const Panel = PANELS[topic]
        return (
          <View key={topic} style={styles.panel}>
            {topics.length > 1 && <Text variant="title" role="heading">{t(`allotment.edit.topics.${topic}`)}</Text>}
            <Panel {...props} />
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  topics: { gap: space.md },
  panel: { gap: space.sm },
})

export default EditTopics
