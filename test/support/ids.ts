export function getIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}
