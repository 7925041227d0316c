import type { Member } from '@rental/contract'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import IconButton from '@/components/base/IconButton'
import Row from '@/components/base/Row'
import { colors } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { confirm } from '@/services/confirm'
import { removeStaff } from '@/services/staff'

const MemberCard = ({ member: { id, role, status, invited_email: email } }: { member: Member }): ReactElement => {
  const t = useT()
  const joined = status === 'active'
  const remove = useWrite({ send: () => removeStaff(id), toastFailures: true })

  const ask = async (): Promise<void> => {
    const kind = joined ? 'active' : 'pending'
    const confirmed = await confirm({
      title: t(`settings.staff.${kind}.question`),
      message: t(`settings.staff.${kind}.message`, { email }),
      action: t('settings.staff.removeAction'),
      danger: true,
    })
    if (confirmed) {
      await remove.run()
    }
  }

  return (
    <Card rows>
      <Row
        title={email}
        subtitle={t(joined ? `settings.roles.${role}` : 'settings.staff.invited')}
        right={role === 'staff' && (
          <IconButton
            writes
            icon="delete-outline"
            color={colors.error}
            label={t('settings.staff.remove', { email })}
            disabled={remove.busy}
            onPress={ask}
          />
        )}
      />
    </Card>
  )
}

export default MemberCard
