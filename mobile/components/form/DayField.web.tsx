import type { CSSProperties, ReactElement } from 'react'
import type { DayFieldProps } from '@/components/form/DayField'
import FieldFrame, { valueInset } from '@/components/form/FieldFrame'
import { colors, fonts, space, typography } from '@/config/theme'

const DayField = ({ value, onChange, min, max, ...frame }: DayFieldProps): ReactElement => (
  <FieldFrame {...frame} floating>
    <input type="date" required aria-label={frame.label} value={value} min={min} max={max} onChange={({ target }) => target.value && onChange(target.value)} style={inputStyle} />
  </FieldFrame>
)

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  padding: `${valueInset.paddingTop}px ${space.sm}px ${valueInset.paddingBottom}px ${valueInset.paddingHorizontal}px`,
  border: 0,
  background: 'none',
  color: colors.text,
  font: `${typography.body.fontSize}px ${fonts.regular}`,
}

export default DayField
