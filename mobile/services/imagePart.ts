/** React Native's FormData reads the file behind a `uri` by itself. */
export const imagePart = async (uri: string): Promise<Blob> =>
  ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob
