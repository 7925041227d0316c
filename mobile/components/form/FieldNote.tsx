import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Text from '@/components/base/Text'
import { space } from '@/config/theme'
import { useMessages } from '@/hooks/useMessages'

export interface FieldNoteProps {
  /** One of the contract's `PROBLEMS`, or translated text. */
  error?: string
  helper?: string
}

const FieldNote = ({ error, helper }: FieldNoteProps): ReactElement | null => {
  const { problemText } = useMessages()
  if (error) {
    return (
      <Text variant="caption" color="error" role="alert" aria-live="polite" style={styles.note}>
        {problemText(error)}
      </Text>
    )
  }
  return helper ? <Text variant="caption" color="muted" style={styles.note}>{helper}</Text> : null
}

const styles = StyleSheet.create({
  note: { paddingTop: space.xs, paddingHorizontal: space.xs },
})

export default FieldNote
