import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import SaveError from '@/components/form/SaveError'
import { useT } from '@/hooks/useT'
import type { WriteStatus } from '@/hooks/useWrite'

interface SaveFooterProps {
  save: WriteStatus & { submit: () => void }
  disabled?: boolean
}

const SaveFooter = ({ save, disabled }: SaveFooterProps): ReactElement => {
  const t = useT()
  return (
    <>
      <SaveError write={save} />
      <Button writes label={t('common.save')} busy={save.busy} disabled={disabled} onPress={save.submit} />
    </>
  )
}

export default SaveFooter
