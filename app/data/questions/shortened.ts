/** The start of a question, on one line. It never cuts a character in two. */
export function shortened(text: string, length: number): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, length).join('') + (letters.length > length ? '…' : '');
}
