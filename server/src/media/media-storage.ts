export interface MediaStorage {
  directory: string;
}

export async function createMediaStorage(directory: string): Promise<MediaStorage> {
  return { directory };
}
