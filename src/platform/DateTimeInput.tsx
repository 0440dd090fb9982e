export type DateTimeInputProps = object;

export function NativeDateTimeInput(): null {
  return null;
}
