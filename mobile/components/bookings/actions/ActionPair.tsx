import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Button, { type ButtonProps } from '@/components/base/Button'
import { layout } from '@/config/theme'

/** The way out on the left, and the main action, wider, under the thumb. */
const ActionPair = ({ decline, main }: { decline: ButtonProps, main: ButtonProps }): ReactElement => (
  <View style={layout.row}>
    <Button writes variant="dangerOutline" style={styles.decline} {...decline} />
    <Button writes style={layout.fill} {...main} />
  </View>
)

const styles = StyleSheet.create({
  decline: { maxWidth: '45%' },
})

export default ActionPair
