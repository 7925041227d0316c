import type { CSSProperties, ReactElement } from 'react'
import FieldFrame, { valueInset } from '@/components/form/FieldFrame'
import type { PickerFieldProps } from '@/components/form/PickerField'
import { colors, fonts, space, typography } from '@/config/theme'

const PickerField = ({ mode, value, onChange, min, max, name, ...frame }: PickerFieldProps): ReactElement => (
  <FieldFrame {...frame} floating>
    <input
      required
      type={mode}
      aria-label={name ?? frame.label}
      value={value}
      min={min}
      // Without a last day, the browser takes years of six digits.
      max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={inputStyle}
    />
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

export default PickerField
