import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import { useSession } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'

/** Stays until an admin makes the business active. */
const BusinessStatusBanner = (): ReactElement | null => {
  const t = useT()
  const { status } = useSession().business
  if (status === 'active') {
    return null
  }
  const look = status === 'suspended'
    ? { tone: 'danger', icon: 'block' } as const
    : { tone: 'warning', icon: 'hourglass-top' } as const
  return <Banner {...look} title={t(`business.${status}.title`)} message={t(`business.${status}.message`)} />
}

export default BusinessStatusBanner
