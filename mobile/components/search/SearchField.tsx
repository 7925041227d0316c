import { LIMITS } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import Icon from '@/components/base/Icon'
import IconButton from '@/components/base/IconButton'
import { colors, fonts, radius, space, typography } from '@/config/theme'
import { useT } from '@/hooks/useT'

interface SearchFieldProps {
  value: string
  onChange: (text: string) => void
  onOpenFilters: () => void
}

/** Lower than a form's field, since it stands above a list at all times. */
const SearchField = ({ value, onChange, onOpenFilters }: SearchFieldProps): ReactElement => {
  const t = useT()
  return (
    <View style={styles.box}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.field')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={1.6}
        maxLength={LIMITS.nameLength}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && <IconButton icon="close" label={t('search.clear')} onPress={() => onChange('')} />}
      <IconButton icon="tune" label={t('search.filters')} color={colors.link} onPress={onOpenFilters} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.sm,
    fontFamily: fonts.regular,
    fontSize: typography.large.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})

export default SearchField
