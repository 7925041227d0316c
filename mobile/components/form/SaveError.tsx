import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import { useMessages } from '@/hooks/useMessages'
import { useT } from '@/hooks/useT'
import type { WriteStatus } from '@/hooks/useWrite'

/** Why a write failed, with Retry where that could help. */
const SaveError = (
  { write: { failure, retry } }: { write: Pick<WriteStatus, 'failure' | 'retry'> },
): ReactElement | null => {
  const t = useT()
  const { failureText } = useMessages()
  return failure && (
    <Banner
      tone="danger"
      message={failureText(failure)}
      action={failure.canRetry && (
        <Button small writes variant="dangerOutline" label={t('common.retry')} onPress={retry} />
      )}
    />
  )
}

export default SaveError
