export const shareCsv = async (name: string, text: string): Promise<void> => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  // Some browsers read the address only once the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
}
