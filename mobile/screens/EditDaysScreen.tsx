import type { ReactElement } from 'react'
import DaysEditor from '@/components/allotment/DaysEditor'
import WithCarAndDay from '@/components/allotment/WithCarAndDay'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'

const EditDaysScreen = ({ route: { params } }: ScreenProps<'EditDays'>): ReactElement => <WithCarAndDay title={useT()('allotment.edit.title')} {...params} editor={DaysEditor} />

export default EditDaysScreen
