type Range = readonly [from: number, to: number];

/** With this few keys left, comparing each is quicker than searching for every slip. */
const FEW_KEYS = 24;
const AFTER_EVERY_LETTER = '\uffff';

/** Values in the order of their keys, so that all keys with one beginning lie side by side. */
export class SortedKeys<Value> {
  private readonly keys: string[];
  private readonly values: Value[];

  constructor(pairs: (readonly [string, Value])[]) {
    pairs.sort((a, b) => (a[0] < b[0] ? -1 : Number(a[0] > b[0])));
    this.keys = pairs.map((pair) => pair[0]);
    this.values = pairs.map((pair) => pair[1]);
  }

  startingWith(prefix: string, limit = Infinity): Value[] {
    const [from, to] = this.narrow([0, this.keys.length], prefix);
    return this.values.slice(from, Math.min(to, from + limit));
  }

  /** Values whose key begins with `typed` but for one letter added, dropped, changed or swapped after the first. */
  startingNearly(typed: string, limitEach: number): Value[] {
    const found: Value[] = [];
    const collect = ([from, to]: Range, prefix: string) => {
      const first = this.firstFrom(from, to, prefix);
      for (let at = first; at < Math.min(to, first + limitEach) && this.keys[at]!.startsWith(prefix); at++)
        found.push(this.values[at]!);
    };
    let range: Range = [0, this.keys.length];
    for (let at = 1; at < typed.length && range[0] < range[1]; at++) {
      const head = typed.slice(0, at);
      const tail = typed.slice(at + 1);
      range = this.narrow(range, head);
      if (range[1] - range[0] <= FEW_KEYS) return [...found, ...this.nearlyAmong(range, typed, at)];
      collect(range, head + tail);
      if (tail) collect(range, head + tail[0] + typed[at] + tail.slice(1));
      for (let from = range[0]; from < range[1];) {
        const branch = this.keys[from]!.slice(0, at + 1);
        const to = branch === head ? from + 1 : this.firstFrom(from, range[1], branch + AFTER_EVERY_LETTER);
        collect([from, to], branch + tail);
        collect([from, to], branch + typed[at] + tail);
        from = to;
      }
    }
    return found;
  }

  /** The same test, key by key, for keys that share the first `shared` letters with `typed`. */
  private nearlyAmong([from, to]: Range, typed: string, shared: number): Value[] {
    return this.values.slice(from, to).filter((_, offset) => {
      const key = this.keys[from + offset]!;
      let at = shared;
      while (at < typed.length && key[at] === typed[at]) at++;
      const tail = typed.slice(at + 1);
      const isSwap =
        key[at] === typed[at + 1] && key[at + 1] === typed[at] && key.startsWith(tail.slice(1), at + 2);
      return (
        key.startsWith(tail, at) ||
        key.startsWith(tail, at + 1) ||
        key.startsWith(typed.slice(at), at + 1) ||
        isSwap
      );
    });
  }

  private narrow([from, to]: Range, prefix: string): Range {
    const first = this.firstFrom(from, to, prefix);
    return [first, this.firstFrom(first, to, prefix + AFTER_EVERY_LETTER)];
  }

  private firstFrom(from: number, to: number, key: string): number {
    let [low, high] = [from, to];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.keys[middle]! < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
