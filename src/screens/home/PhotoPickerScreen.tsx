export function PhotoPickerScreen(): null {
  return null;
}
