import type { ReactElement } from 'react'
import DaysEditor from '@/components/allotment/DaysEditor'
import { useDayAhead } from '@/hooks/useDayWindow'
import type { ScreenProps } from '@/navigation/routes'

const CloseFleetScreen = ({ route: { params } }: ScreenProps<'CloseFleet'>): ReactElement => <DaysEditor day={useDayAhead(params?.date)} />

export default CloseFleetScreen
