import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import Text from '@/components/base/Text'
import { layout, space } from '@/config/theme'

/** A fact that is usually right, with the way to change it. */
const DialogLine = ({ text, action, onPress }: { text: string, action: string, onPress: () => void }): ReactElement => (
  <View style={styles.line}>
    <Text color="muted" style={layout.fill}>{text}</Text>
    <Button small variant="text" label={action} onPress={onPress} />
  </View>
)

const styles = StyleSheet.create({
  // The button's touch area is larger than its label, and reaches into the gaps around it.
  line: { ...layout.row, marginVertical: -space.sm, marginRight: -space.sm },
})

export default DialogLine
