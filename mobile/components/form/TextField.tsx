import { type ReactElement, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import FieldFrame, { type FieldProps, valueInset } from '@/components/form/FieldFrame'
import { colors, fonts, space, typography } from '@/config/theme'
import { useT } from '@/hooks/useT'

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string
  /** Shown before the value, such as `Rp`. */
  prefix?: string
  /** Shown after the value, such as `km`. */
  unit?: string
  ref?: Ref<TextInput>
}

const TextField = ({
  label, error, helper, style, prefix, unit, secureTextEntry, placeholder, onBlur, ...input
}: TextFieldProps): ReactElement => {
  const t = useT()
  const [focused, setFocused] = useState(false)
  const [revealed, setRevealed] = useState(false)
  const floating = focused || input.value !== ''
  return (
    <FieldFrame
      label={label}
      error={error}
      helper={helper}
      style={style}
      floating={floating}
      focused={focused}
      readOnly={input.readOnly}
    >
      {prefix && floating
        ? <Text aria-hidden color="muted" maxFontSizeMultiplier={1.6} style={styles.prefix}>{prefix}</Text>
        : null}
      <TextInput
        aria-label={label}
        placeholder={focused ? placeholder : undefined}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={1.6}
        secureTextEntry={secureTextEntry && !revealed}
        {...input}
        onFocus={() => setFocused(!input.readOnly)}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[
          styles.input,
          Boolean(prefix) && styles.prefixed,
          input.multiline && styles.multiline,
          input.readOnly && styles.readOnly,
        ]}
      />
      {unit ? <Text color="muted" style={styles.unit}>{unit}</Text> : null}
      {secureTextEntry && (
        <IconButton
          icon={revealed ? 'visibility-off' : 'visibility'}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  input: {
    ...valueInset,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: fonts.regular,
    fontSize: typography.large.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A margin, so that text which scrolls does not run under the label.
  multiline: {
    marginTop: valueInset.paddingTop,
    paddingTop: 0,
    minHeight: 72,
    maxHeight: 160,
    textAlignVertical: 'top',
  },
  readOnly: { color: colors.muted },
  prefix: {
    paddingTop: valueInset.paddingTop,
    paddingBottom: valueInset.paddingBottom,
    paddingLeft: space.md,
    fontSize: typography.large.fontSize,
  },
  prefixed: { paddingLeft: space.xs },
  unit: { paddingRight: space.md },
})

export default TextField
