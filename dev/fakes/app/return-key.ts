/**
 * Implements `submitBehavior`, which react-native-web ignores: in a multiline input, a Return key
 * labelled "done" blurs the input, and one labelled "next" focuses the following input.
 */
export function handleReturnKey(event: KeyboardEvent): void {
  const { key, isComposing, target } = event;
  if (key !== 'Enter' || isComposing || !(target instanceof HTMLTextAreaElement)) return;
  if (target.enterKeyHint === '') return;
  event.preventDefault();
  const inputs = [...document.querySelectorAll('textarea')];
  if (target.enterKeyHint === 'next') inputs[inputs.indexOf(target) + 1]?.focus();
  else target.blur();
}
