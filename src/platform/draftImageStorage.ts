import { Directory, File, Paths } from 'expo-file-system';

/**
 * Durable copies of picked images. A key is a relative path, `<userId>/<form>/<file name>`, because
 * the absolute path of the app's container changes with each iOS app update.
 */
export interface DraftImageStorage {
  /** Returns the size of the temporary file at `sourceUri`. */
  getByteCount: (sourceUri: string) => Promise<number>;
  saveImage: (imageKey: string, sourceUri: string) => Promise<void>;
  /** Returns a URI that is valid until the app closes, or null if the image is absent. */
  getImageUri: (imageKey: string) => Promise<string | null>;
  /** Returns the image as a value for `FormData.append`, or null if it is absent. */
  getFormPart: (imageKey: string) => Promise<Blob | null>;
  removeImage: (imageKey: string) => Promise<void>;
  /** Removes every image whose key is under `directory`. */
  removeImages: (directory: string) => Promise<void>;
}

const rootDirectoryName = 'draft-images';

function getImageFile(imageKey: string): File {
  return new File(Paths.document, rootDirectoryName, imageKey);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeDraftImageStorage: DraftImageStorage = {
  getByteCount: async (sourceUri) => new File(sourceUri).size,
  async saveImage(imageKey, sourceUri) {
    const file = getImageFile(imageKey);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(file);
  },
  async getImageUri(imageKey) {
    const file = getImageFile(imageKey);
    return file.exists ? file.uri : null;
  },
  async getFormPart(imageKey) {
    const file = getImageFile(imageKey);
    if (!file.exists) return null;
    // React Native's FormData spreads the part, which would drop the getters of a `File`.
    return { uri: file.uri, name: file.name, type: file.type } as unknown as Blob;
  },
  removeImage: async (imageKey) => deleteIfPresent(getImageFile(imageKey)),
  removeImages: async (directory) =>
    deleteIfPresent(new Directory(Paths.document, rootDirectoryName, directory)),
};
