import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import type { HomeSection } from '@/components/home/sections'
import { colors, radius, sizes, space, tones } from '@/config/theme'
import { useT } from '@/hooks/useT'

interface SectionFilterProps {
  sections: HomeSection[]
  value?: HomeSection['key']
  onChange: (key?: HomeSection['key']) => void
}

/** The day's counts, so that no section is buried under another. A tap shows only that section, and another tap all. */
const SectionFilter = ({ sections, value, onChange }: SectionFilterProps): ReactElement => {
  const t = useT()
  return (
    <View style={styles.grid}>
      {sections.map(({ key, icon, alarming, count }) => {
        const checked = key === value
        const { background, text } = alarming ? tones.danger : { background: colors.card, text: colors.text }
        const ink = checked ? colors.white : text
        return (
          <Touchable
            key={key}
            role="checkbox"
            aria-checked={checked}
            aria-label={`${t(`bookings.home.sections.${key}`)}: ${count}`}
            onPress={() => onChange(checked ? undefined : key)}
            style={[
              styles.tile,
              sections.length === 4 && styles.half,
              { backgroundColor: checked ? text : background },
              (alarming || checked) && styles.flat,
            ]}
          >
            <View style={styles.count}>
              <Text variant="heading" style={{ color: ink }}>{count}</Text>
              <Icon name={checked ? 'close' : icon} size={16} color={ink} />
            </View>
            <Text variant="caption" style={{ color: ink }}>{t(`bookings.home.sections.${key}`)}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.touch,
    paddingHorizontal: 8,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  half: { flexBasis: '45%' },
  flat: { borderColor: 'transparent' },
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})

export default SectionFilter
