import type { ReactElement, ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import Dialog from '@/components/base/Dialog'
import SaveError from '@/components/form/SaveError'
import type { ShownBooking } from '@/hooks/useBooking'
import type { SaveForm } from '@/hooks/useSaveForm'

export interface BookingDialogProps {
  booking: ShownBooking
  onClose: () => void
}

interface ActionDialogProps<Typed extends FieldValues, Values> {
  title: string
  /** The label of the main button. */
  confirm: string
  closeLabel?: string
  danger?: boolean
  save: SaveForm<Typed, Values>
  /** In place of the usual wording of the failure. */
  refusal?: ReactNode
  onClose: () => void
  children: ReactNode
}

const ActionDialog = <Typed extends FieldValues, Values>({ confirm, danger, save, refusal, children, ...dialog }: ActionDialogProps<Typed, Values>): ReactElement => (
  <Dialog {...dialog} dirty={save.form.formState.isDirty} action={{ label: confirm, variant: danger ? 'danger' : 'primary', writes: true, busy: save.busy, onPress: save.submit }}>
    {children}
    {refusal ?? <SaveError write={save} />}
  </Dialog>
)

export default ActionDialog
