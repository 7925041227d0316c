import type { ReactElement } from 'react'
import BlockEditor from '@/components/allotment/BlockEditor'
import WithCarAndDay from '@/components/allotment/WithCarAndDay'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'

const BlockUnitScreen = ({ route: { params } }: ScreenProps<'BlockUnit'>): ReactElement => <WithCarAndDay title={useT()('allotment.block.title')} {...params} editor={BlockEditor} />

export default BlockUnitScreen
