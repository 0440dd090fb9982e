interface DownloadedFile {
  fileName: string;
  mimeType: string;
  content: BlobPart;
}

export async function downloadFile({ fileName, mimeType, content }: DownloadedFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}
