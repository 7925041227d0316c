import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import { useSession } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'

/** Why Accept is disabled, for a business that is not active. */
const InactiveNotice = (): ReactElement | null => {
  const t = useT()
  const { status } = useSession().business
  return status === 'active'
    ? null
    : <Banner tone="warning" title={t(`business.${status}.title`)} message={t('errors.business_not_active')} />
}

export default InactiveNotice
