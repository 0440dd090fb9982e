/** Tells an operator who gave the address of a web page which addresses to give instead. */
export function createWebPageError(feedUrls: string[]): Error {
  const subject = 'document is a web page';
  return new Error(
    feedUrls.length === 0
      ? `${subject} that links no feed or calendar`
      : [`${subject}; use one of the feeds or calendars that it links:`, ...feedUrls].join('\n  '),
  );
}
