import { type ReactElement, useState } from 'react'
import Button from '@/components/base/Button'
import PagedList from '@/components/base/PagedList'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import InviteDialog from '@/components/settings/InviteDialog'
import MemberCard from '@/components/settings/MemberCard'
import { usePagedRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { listStaff } from '@/services/staff'

const StaffScreen = (): ReactElement => {
  const t = useT()
  const team = usePagedRead(listStaff())
  const [inviting, setInviting] = useState(false)

  return (
    <Screen
      title={t('settings.staff.title')}
      scroll={false}
      footer={<Button writes icon="person-add" label={t('settings.staff.invite')} onPress={() => setInviting(true)} />}
    >
      <PagedList
        list={team}
        renderItem={(member) => <MemberCard member={member} />}
        ListHeaderComponent={<Text color="muted">{t('settings.staff.intro')}</Text>}
        empty={{ icon: 'group', title: t('settings.staff.hint') }}
      />
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Screen>
  )
}

export default StaffScreen
