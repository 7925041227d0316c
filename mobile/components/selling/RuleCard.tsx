import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import SwitchRow from '@/components/base/SwitchRow'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import { space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'

interface RuleCardProps {
  title: string
  hint: string
  on: boolean
  onSwitch: (on: boolean) => void
  /** One line on what renters can do with the rule as it stands, on or off. */
  example: string
  advice?: string
  /** The rule's value, shown while it is on. */
  children: ReactNode
}

const RuleCard = ({ title, hint, on, onSwitch, example, advice, children }: RuleCardProps): ReactElement => {
  const t = useT()
  const { isOwner } = useSession()
  return (
    <Card rows>
      {isOwner
        ? <SwitchRow title={title} subtitle={hint} value={on} onChange={onSwitch} />
        : <Row title={title} subtitle={hint} right={<Tag label={t(on ? 'selling.on' : 'selling.off')} />} />}
      <View style={styles.body}>
        {on && children}
        <Text aria-live="polite" color={on ? 'text' : 'muted'}>{example}</Text>
        {advice ? <Text variant="caption" color="muted">{advice}</Text> : null}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
})

export default RuleCard
