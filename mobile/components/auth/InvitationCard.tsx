import type { Invitation } from '@rental/contract'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import Text from '@/components/base/Text'
import SaveError from '@/components/form/SaveError'
import { layout } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import type { Failure } from '@/services/failure'
import { toast } from '@/services/feedback'
import { acceptInvitation, declineInvitation } from '@/services/staff'

const InvitationCard = ({ invitation }: { invitation: Invitation }): ReactElement => {
  const t = useT()
  const { id, business_name: name, business_city: city, invited_by: owner } = invitation

  // A withdrawn invitation leaves the screen, and would take its error along.
  const onFail = ({ code }: Failure): boolean => {
    if (code === 'not_found') {
      toast.error(t('auth.invitations.withdrawn', { name }))
    }
    return code === 'not_found'
  }
  const join = useWrite({ send: () => acceptInvitation(id), success: t('auth.invitations.joined', { name }), onFail })
  const decline = useWrite({ send: () => declineInvitation(id), onFail })

  return (
    <Card testID="invitation">
      <View>
        <Text variant="heading">{name}</Text>
        <Text color="muted">{city}</Text>
      </View>
      <Text>{t('auth.invitations.from', { owner })}</Text>
      <SaveError write={join} />
      <SaveError write={decline} />
      <View style={layout.row}>
        <Button
          writes
          variant="secondary"
          label={t('auth.invitations.decline')}
          busy={decline.busy}
          disabled={join.busy}
          onPress={decline.run}
          style={layout.fill}
        />
        <Button
          writes
          label={t('auth.invitations.join')}
          busy={join.busy}
          disabled={decline.busy}
          onPress={join.run}
          style={layout.fill}
        />
      </View>
    </Card>
  )
}

export default InvitationCard
