import { useIsFocused } from '@react-navigation/native'
import type { ComponentProps, ReactElement } from 'react'
import Dialog from '@/components/base/Dialog'

/** A dialog with links to other screens. It steps aside while one is open, and its owner keeps what was typed. */
const BookingDialog = (props: ComponentProps<typeof Dialog>): ReactElement | null =>
  (useIsFocused() ? <Dialog {...props} /> : null)

export default BookingDialog
