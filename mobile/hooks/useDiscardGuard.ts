import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useT } from '@/hooks/useT'
import { confirm } from '@/services/confirm'

/**
 * Asks before a screen with unsaved input is left. Returns a function that leaves without asking, to call after saving:
 * it goes back, unless given another way to `leave`.
 */
export const useDiscardGuard = (dirty: boolean, leave?: () => void): (() => void) => {
  const t = useT()
  const navigation = useNavigation()
  const lifted = useRef(false)
  usePreventRemove(dirty, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
      danger: true,
    }
    if (lifted.current || await confirm(question)) {
      navigation.dispatch(data.action)
    }
  })
  return () => {
    lifted.current = true
    // The user may have left while the save was under way.
    if (navigation.isFocused()) {
      (leave ?? navigation.goBack)()
    }
  }
}
