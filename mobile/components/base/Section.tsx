import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import { layout, space } from '@/config/theme'

interface SectionProps {
  title: string
  /** Beside the heading: a count or a small button. */
  right?: ReactNode
  children?: ReactNode
}

const Section = ({ title, right, children }: SectionProps): ReactElement => (
  <View style={styles.section}>
    <View style={layout.row}>
      <Text variant="title" role="heading" style={layout.fill}>{title}</Text>
      {right}
    </View>
    {children}
  </View>
)

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.xs },
})

export default Section
