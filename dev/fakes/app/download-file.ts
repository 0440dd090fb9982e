import type { ShareService } from '../../../src/platform/shareService';

export const downloadFile: ShareService['shareFile'] = async ({ fileName, mimeType, content }) => {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
};
