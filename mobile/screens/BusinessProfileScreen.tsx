import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import BusinessFields from '@/components/business/BusinessFields'
import SaveFooter from '@/components/form/SaveFooter'
import { useSession } from '@/context/SessionContext'
import { useBusinessForm } from '@/hooks/useBusinessForm'
import { useCars } from '@/hooks/useCars'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useT } from '@/hooks/useT'

const BusinessProfileScreen = (): ReactElement => {
  const t = useT()
  const cars = useCars()
  const save = useBusinessForm(useSession().business, () => leave())
  const leave = useDiscardGuard(save.form.formState.isDirty)
  return (
    <Screen title={t('business.profileTitle')} footer={<SaveFooter save={save} />}>
      <BusinessFields save={save} zoneIsFixed={cars.data?.length !== 0} />
    </Screen>
  )
}

export default BusinessProfileScreen
