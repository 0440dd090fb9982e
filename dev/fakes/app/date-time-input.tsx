export function BrowserDateTimeInput(): null {
  return null;
}
