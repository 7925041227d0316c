import type { ExportFormat } from '@rental/contract'
import type { ReactElement } from 'react'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import { useReport } from '@/hooks/useReport'
import { useWrite } from '@/hooks/useWrite'
import { exportStats } from '@/services/statistics'

/** Hands the period's rentals to the share sheet, in one format. */
const ExportRow = ({ format }: { format: ExportFormat }): ReactElement => {
  const { t, stats, carId } = useReport()
  const exporting = useWrite({ send: () => exportStats(stats, format, carId), toastFailures: true })
  return (
    <Row
      writes
      icon={format === 'xlsx' ? 'table-view' : 'description'}
      title={t(`statistics.export.${format}`)}
      subtitle={t(exporting.busy ? 'statistics.export.busy' : `statistics.export.${format}About`)}
      right={<Icon name="ios-share" size={22} />}
      disabled={exporting.busy}
      onPress={exporting.run}
    />
  )
}

export default ExportRow
