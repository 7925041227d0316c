import { EXPORT_TYPES, type ExportFormat } from '@rental/contract'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** What iOS calls each format. */
const TYPE_IDENTIFIERS: Record<ExportFormat, string> = {
  csv: 'public.comma-separated-values-text',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
}

/** Hands a file to the share sheet. It stays in the cache, since the receiving app may read it later. */
export const shareExport = async (
  name: string,
  format: ExportFormat,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> => {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(bytes)
  await shareAsync(file.uri, { mimeType: EXPORT_TYPES[format], UTI: TYPE_IDENTIFIERS[format], dialogTitle: name })
}
