/** Each download has its own copy of a figure, so removing it frees exactly its stated size. */
export function figureFileName(userId: string, setId: string, hash: string): string {
  return `${userId}_${setId}_${hash}.webp`;
}

export function isFileOf(userId: string, name: string): boolean {
  return name.startsWith(`${userId}_`);
}
