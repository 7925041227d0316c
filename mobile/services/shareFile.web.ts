import { EXPORT_TYPES, type ExportFormat } from '@rental/contract'

export const shareExport = async (
  name: string,
  format: ExportFormat,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> => {
  const href = URL.createObjectURL(new Blob([bytes], { type: EXPORT_TYPES[format] }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  // Some browsers read the address only once the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
}
