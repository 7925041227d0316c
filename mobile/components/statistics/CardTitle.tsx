import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import { space } from '@/config/theme'

/** `inset` is for a card of rows, which has no padding of its own. */
const CardTitle = ({ title, about, inset }: { title: string, about?: string, inset?: boolean }): ReactElement => (
  <View style={[styles.title, inset && styles.inset]}>
    <Text variant="label" role="heading">{title}</Text>
    {about ? <Text variant="caption" color="muted">{about}</Text> : null}
  </View>
)

const styles = StyleSheet.create({
  title: { gap: 2 },
  inset: { padding: space.md, paddingBottom: space.sm },
})

export default CardTitle
