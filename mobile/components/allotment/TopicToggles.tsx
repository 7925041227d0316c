import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CELL_TEXT, TERM_ICONS } from '@/components/allotment/DayMarks'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius, sizes, space } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { EDIT_TOPICS, type EditTopic } from '@/utils/typedEdit'

const ICONS: Record<EditTopic, IconName> = {
  units: 'directions-car',
  price: TERM_ICONS.price,
  minDays: 'date-range',
  handover: 'vpn-key',
}

interface TopicTogglesProps {
  value: EditTopic[]
  onChange: (topics: EditTopic[]) => void
}

/** What an edit changes. They share one line in every language, so ticking one moves nothing sideways. */
const TopicToggles = ({ value, onChange }: TopicTogglesProps): ReactElement => {
  const t = useT()
  return (
    <View role="group" aria-label={t('allotment.edit.what')} style={styles.row}>
      {EDIT_TOPICS.map((topic) => {
        const on = value.includes(topic)
        const label = t(`allotment.edit.topics.${topic}`)
        return (
          <Touchable
            key={topic}
            role="checkbox"
            aria-checked={on}
            aria-label={label}
            onPress={() => onChange(EDIT_TOPICS.filter((other) => (other === topic ? !on : value.includes(other))))}
            style={[styles.toggle, on && styles.on]}
          >
            <Icon name={on ? 'check-circle' : ICONS[topic]} size={20} color={on ? colors.link : colors.muted} />
            <Text {...CELL_TEXT} variant="caption" color={on ? 'link' : 'text'}>{label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  toggle: {
    flexGrow: 1,
    minWidth: 64,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.tint },
})

export default TopicToggles
