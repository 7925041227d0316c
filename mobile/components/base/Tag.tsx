import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, radius, space, type Tone, tones } from '@/config/theme'

interface TagProps {
  label: string
  icon?: IconName
  /** Filled in this tone; outlined without one. */
  tone?: Tone
}

const Tag = ({ label, icon, tone }: TagProps): ReactElement => {
  const fill = tone && tones[tone]
  return (
    <View style={[styles.tag, fill && { backgroundColor: fill.background, borderColor: fill.background }]}>
      {icon && <Icon name={icon} size={14} color={fill?.text} />}
      <Text variant="caption" weight={fill && 'semibold'} style={[styles.label, fill && { color: fill.text }]}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: space.xs + 1,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
})

export default Tag
