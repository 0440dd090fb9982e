// Built-ins that Hermes has, but that TypeScript declares in one `lib` file with others that it
// lacks. Checked against the source of Hermes 250829098.0.17, which React Native 0.86 ships.

interface ReadonlyArray<T> {
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
  toReversed(): T[];
  toSpliced(start: number, deleteCount: number, ...items: T[]): T[];
}

// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges with the global type.
interface Array<T> extends Pick<
  ReadonlyArray<T>,
  'findLast' | 'findLastIndex' | 'toReversed' | 'toSpliced'
> {}

interface String {
  matchAll(pattern: RegExp): RegExpStringIterator<RegExpExecArray>;
}

declare namespace Intl {
  interface DateTimeFormatOptions {
    dateStyle?: 'full' | 'long' | 'medium' | 'short';
    timeStyle?: 'full' | 'long' | 'medium' | 'short';
    hourCycle?: 'h11' | 'h12' | 'h23' | 'h24';
  }
}
