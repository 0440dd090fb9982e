import { hasVisibleCharacter, removeDirectionControls } from './text';

/** Unicode's security guidelines (UTS #39) allow four nonspacing marks in a row. */
const MAX_MARK_COUNT = 4;
/** Invisible characters between the marks do not end their stack. */
const MARK_STACK_PATTERN = /[\p{Mn}\p{Me}][\p{Mn}\p{Me}\p{Cf}]+/gu;

/**
 * Returns `text` in a form that cannot disturb what is shown around it: without direction
 * overrides, tall stacks of marks, or more than one empty line in a row.
 */
export function formatDisplayText(text: string): string {
  return removeDirectionControls(text)
    .replace(MARK_STACK_PATTERN, (marks) => Array.from(marks).slice(0, MAX_MARK_COUNT).join(''))
    .replace(/\n.+(?=\n)/g, (line) => (hasVisibleCharacter(line) ? line : '\n'))
    .replace(/\n{3,}/g, '\n\n');
}
