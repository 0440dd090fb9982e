export function NotificationToggleRow(): null {
  return null;
}
