export function ItemEditorScreen(): null {
  return null;
}
