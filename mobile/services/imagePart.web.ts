export const imagePart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob()
