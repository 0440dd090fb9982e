export interface ShareService {
  shareFile: (file: { fileName: string; mimeType: string; content: string }) => Promise<void>;
}

export const nativeShareService: ShareService = { shareFile: async () => {} };
