import type { ReactElement } from 'react'
import Row from '@/components/base/Row'
import { useSession } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { confirm } from '@/services/confirm'
import { leaveBusiness } from '@/services/staff'

const LeaveRow = ({ memberId }: { memberId: string }): ReactElement => {
  const t = useT()
  const { name } = useSession().business
  const leave = useWrite({
    send: () => leaveBusiness(memberId),
    success: t('settings.leave.done', { name }),
    toastFailures: true,
  })

  const ask = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('settings.leave.question', { name }),
      message: t('settings.leave.message'),
      action: t('settings.leave.action'),
      danger: true,
    })
    if (confirmed) {
      await leave.run()
    }
  }

  return (
    <Row
      writes
      danger
      icon="exit-to-app"
      title={t('settings.leave.title')}
      right={null}
      disabled={leave.busy}
      onPress={ask}
    />
  )
}

export default LeaveRow
