import type { Role } from '@rental/contract'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { requestDeletion } from '@/services/account'
import { confirm } from '@/services/confirm'
import { toast } from '@/services/feedback'

/** Asks first, then sends the request and signs out. `role` is null for a user with no business. */
export const useDeletionRequest = (role: Role | null): { ask: () => Promise<void>, busy: boolean } => {
  const t = useT()
  const request = useWrite({
    send: requestDeletion,
    success: t('settings.deletion.received'),
    toastFailures: true,
    onFail: ({ code }) => {
      if (code === 'has_active_bookings') {
        toast.error(t(role === 'owner' ? 'settings.deletion.ownerIsBusy' : 'settings.deletion.staffIsBusy'))
      }
      return code === 'has_active_bookings'
    },
  })

  const ask = async (): Promise<void> => {
    const message = t(role === 'owner' ? 'settings.deletion.owner' : 'settings.deletion.person')
    const confirmed = await confirm({
      title: t('settings.deletion.question'),
      message,
      action: t('settings.deletion.action'),
      danger: true,
    })
    if (confirmed) {
      await request.run()
    }
  }

  return { ask, busy: request.busy }
}
