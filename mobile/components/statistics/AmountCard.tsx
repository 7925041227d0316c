import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { layout } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'

interface AmountCardProps {
  title: string
  amount: number
  about: string
  /** Opens the bookings that add up to it, if there are any. */
  onOpen?: () => void
  children?: ReactNode
}

/** A sum of money that leads to its bookings. */
const AmountCard = ({ title, amount, about, onOpen, children }: AmountCardProps): ReactElement => {
  const format = useFormat()
  const lines = (
    <View style={layout.fill}>
      <Text color="muted">{title}</Text>
      <Text variant="figure">{format.money(amount)}</Text>
      <Text variant="caption" color="muted">{about}</Text>
    </View>
  )
  return (
    <Card>
      {onOpen
        ? <Touchable onPress={onOpen} style={layout.row}>{lines}<Icon name="chevron-right" /></Touchable>
        : <View accessible style={layout.row}>{lines}</View>}
      {children}
    </Card>
  )
}

export default AmountCard
