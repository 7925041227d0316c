import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, layout, radius, space } from '@/config/theme'

/** Stands in for a chart that has nothing to show, and says why. */
const Note = ({ icon, text }: { icon: IconName, text: string }): ReactElement => (
  <View style={styles.note}>
    <Icon name={icon} color={colors.outline} />
    <Text color="muted" style={layout.fill}>{text}</Text>
  </View>
)

const styles = StyleSheet.create({
  note: { ...layout.row, padding: space.sm, borderRadius: radius.card, backgroundColor: colors.page },
})

export default Note
