import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import { colors, layout } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useRuleTexts } from '@/hooks/useRuleTexts'
import { useT } from '@/hooks/useT'

interface MinutesStepperProps {
  /** The name of the rule, for screen readers. */
  rule: string
  value: number
  /** In order. The value itself need not be one of them. */
  steps: number[]
  onChange: (minutes: number) => void
}

/** A length of time. Only the owner gets the buttons. */
const MinutesStepper = ({ rule, value, steps, onChange }: MinutesStepperProps): ReactElement => {
  const t = useT()
  const { isOwner } = useSession()
  const { length } = useRuleTexts()
  const next = {
    shorter: steps.filter((step) => step < value).at(-1),
    longer: steps.find((step) => step > value),
  }
  const button = (way: keyof typeof next): ReactElement => (
    <IconButton
      icon={way === 'shorter' ? 'remove-circle-outline' : 'add-circle-outline'}
      label={t(`selling.${way}`, { rule })}
      color={colors.link}
      disabled={next[way] === undefined}
      onPress={() => onChange(next[way] ?? value)}
    />
  )
  return (
    <View style={styles.stepper}>
      <Text variant="figure" style={layout.fill}>{length(value)}</Text>
      {isOwner && button('shorter')}
      {isOwner && button('longer')}
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
})

export default MinutesStepper
