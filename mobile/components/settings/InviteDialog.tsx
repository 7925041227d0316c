import { endpoints, newEmailField } from '@rental/contract'
import type { ReactElement } from 'react'
import Dialog from '@/components/base/Dialog'
import FormText from '@/components/form/FormText'
import SaveError from '@/components/form/SaveError'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { inviteStaff } from '@/services/staff'

const InviteDialog = ({ onClose }: { onClose: () => void }): ReactElement => {
  const t = useT()
  const invite = useSaveForm({
    schema: endpoints.inviteStaff.body.extend({ email: newEmailField }),
    defaults: { email: '' },
    send: inviteStaff,
    success: t('settings.staff.sent'),
    onDone: onClose,
  })
  const send = { label: t('settings.staff.send'), writes: true, busy: invite.busy, onPress: invite.submit }
  return (
    <Dialog title={t('settings.staff.invite')} dirty={invite.form.formState.isDirty} onClose={onClose} action={send}>
      <FormText
        patient
        autoFocus
        control={invite.control}
        name="email"
        label={t('auth.email')}
        helper={t('settings.staff.inviteHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={invite.submit}
      />
      <SaveError write={invite} />
    </Dialog>
  )
}

export default InviteDialog
