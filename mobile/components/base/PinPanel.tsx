import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, layout, radius, space } from '@/config/theme'
import { useT } from '@/hooks/useT'
import type { Pin } from '@/services/location'

export interface PinMapProps {
  pin: Pin
  /** The address, or what the pin stands for. */
  label?: string
  /** Lets the user move the pin. */
  onMove?: (pin: Pin) => void
  height?: number
}

/** A pin in words, where no map can be drawn. */
const PinPanel = ({ pin, label }: PinMapProps): ReactElement => {
  const t = useT()
  return (
    <View accessible style={styles.panel}>
      <Icon name="place" size={32} color={colors.primary} />
      <View style={styles.texts}>
        <Text variant="label">{label || t('location.pin')}</Text>
        <Text selectable variant="caption">{`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { ...layout.row, padding: space.md, borderRadius: radius.card, backgroundColor: colors.tint },
  texts: { flexShrink: 1 },
})

export default PinPanel
