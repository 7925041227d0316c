import { type ReactElement, useEffect } from 'react'
import Dialog from '@/components/base/Dialog'
import Text from '@/components/base/Text'
import { useStore } from '@/hooks/useStore'
import { questionStore } from '@/services/confirm'

/** Shows the question that `confirm` asks. */
const ConfirmHost = (): ReactElement | null => {
  const question = useStore(questionStore)
  useEffect(() => () => questionStore.get()?.answer(false), [])
  if (!question) {
    return null
  }
  const { title, message, action, cancel, danger, answer } = question
  return (
    <Dialog
      title={title}
      closeLabel={cancel}
      onClose={() => answer(false)}
      action={{ label: action, variant: danger ? 'danger' : 'primary', onPress: () => answer(true) }}
    >
      <Text variant="large">{message}</Text>
    </Dialog>
  )
}

export default ConfirmHost
