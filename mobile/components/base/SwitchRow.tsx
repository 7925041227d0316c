import type { ReactElement } from 'react'
import { Platform, Switch } from 'react-native'
import type { IconName } from '@/components/base/Icon'
import Row from '@/components/base/Row'
import { colors } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'

interface SwitchRowProps {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean
}

/** react-native-web colours the thumb of a switch that is on by a prop of its own. */
const webThumb = Platform.select({ web: { activeThumbColor: colors.white } })

const SwitchRow = ({ value, onChange, disabled, writes, ...row }: SwitchRowProps): ReactElement => {
  const online = useOnline()
  return (
    <Row
      {...row}
      right={(
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled || (writes && !online)}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.white}
          {...webThumb}
        />
      )}
    />
  )
}

export default SwitchRow
