import type { Invitation } from '@rental/contract'
import type { ReactElement } from 'react'
import InvitationCard from '@/components/auth/InvitationCard'
import Button from '@/components/base/Button'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import { useT } from '@/hooks/useT'
import { signOut } from '@/services/account'

const InvitationsScreen = ({ email, invitations }: { email: string, invitations: Invitation[] }): ReactElement => {
  const t = useT()
  return (
    <Screen title={t('auth.invitations.title', { count: invitations.length })}>
      <Text color="muted">{t('auth.invitations.intro')}</Text>
      {invitations.map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />)}
      <Text variant="caption" color="muted" align="center">{t('auth.invitations.signedInAs', { email })}</Text>
      <Button small variant="text" icon="logout" label={t('business.signOut')} onPress={signOut} />
    </Screen>
  )
}

export default InvitationsScreen
