import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import BusinessFields from '@/components/business/BusinessFields'
import SaveFooter from '@/components/form/SaveFooter'
import { useBusinessForm } from '@/hooks/useBusinessForm'
import { useDeletionRequest } from '@/hooks/useDeletionRequest'
import { useT } from '@/hooks/useT'
import { signOut } from '@/services/account'

const BusinessSetupScreen = ({ email }: { email: string }): ReactElement => {
  const t = useT()
  const save = useBusinessForm()
  const deletion = useDeletionRequest(null)
  return (
    <Screen title={t('business.setupTitle')} footer={<SaveFooter save={save} />}>
      <Text color="muted">{t('business.intro')}</Text>
      <BusinessFields save={save} />
      <Text variant="caption" color="muted" align="center">{t('business.invitedHint', { email })}</Text>
      <Button small variant="text" icon="logout" label={t('business.signOut')} onPress={signOut} />
      <Button
        small
        writes
        variant="text"
        icon="delete-outline"
        label={t('settings.deletion.title')}
        busy={deletion.busy}
        onPress={deletion.ask}
      />
    </Screen>
  )
}

export default BusinessSetupScreen
