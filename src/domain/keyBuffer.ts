const SHORTEST_CODE = 8;

/**
 * Cuts a text field's content into entries. A phone ignores "clear" if more keys have arrived meanwhile, and a
 * refused entry stays to be corrected, so the field can still begin with text that was dealt with.
 */
export function createKeyBuffer() {
  let text = '';
  let taken = '';
  let refused = '';

  function pending(): string {
    const followsRefusal =
      refused && text.startsWith(refused) && text.length >= refused.length + SHORTEST_CODE;
    return text.slice((followsRefusal ? refused : taken).length);
  }

  return {
    pending,
    see(latest: string): void {
      if (latest.length <= taken.length || !latest.startsWith(taken)) taken = '';
      text = latest;
    },
    /** Offers the new entry, if there is one, and returns whether it was accepted. */
    take(accept: (entry: string) => boolean): boolean {
      if (!pending().trim()) return false;
      const accepted = accept(pending());
      if (accepted) taken = text;
      refused = accepted ? '' : text;
      return accepted;
    },
  };
}
