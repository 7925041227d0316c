import { customerBody, type Renter } from '@rental/contract'
import type { ReactElement } from 'react'
import Dialog from '@/components/base/Dialog'
import Text from '@/components/base/Text'
import FormText from '@/components/form/FormText'
import SaveError from '@/components/form/SaveError'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { updateCustomer } from '@/services/renters'

const CustomerDialog = ({ customer, onClose }: { customer: Renter, onClose: () => void }): ReactElement => {
  const t = useT()
  const save = useSaveForm({
    schema: customerBody,
    defaults: { name: customer.display_name, phone: customer.phone ?? '' },
    send: (body) => updateCustomer(customer.id, body),
    success: t('renter.customer.saved'),
    onDone: onClose,
  })
  const action = { label: t('common.save'), writes: true, busy: save.busy, onPress: save.submit }
  return (
    <Dialog title={t('renter.customer.edit')} dirty={save.form.formState.isDirty} action={action} onClose={onClose}>
      <Text color="muted">{t('renter.customer.editHint')}</Text>
      <FormText control={save.control} name="name" label={t('direct.customer.name')} autoCapitalize="words" />
      <FormText patient control={save.control} name="phone" label={t('direct.customer.phone')} inputMode="tel" />
      <SaveError write={save} />
    </Dialog>
  )
}

export default CustomerDialog
