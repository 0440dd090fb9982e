export function NotificationPromptRow(): null {
  return null;
}
