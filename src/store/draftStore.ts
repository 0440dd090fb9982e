import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { i18n } from '../i18n';
import { emptyPostValues, hasContent, type PostFormValues } from '../utils/postFormValues';
import { showToast } from '../utils/toast';
import { createUserStore } from './persistedStore';

interface Draft {
  values: PostFormValues;
  /** Sent with every attempt to publish this draft, so that the server creates one post. */
  idempotencyKey: string;
  savedAt: string;
}

/** Separate from the draft, since a change to a persisted store would start another write. */
export const useDraftWriteStatus = create(() => ({ hasFailed: false }));

/** Rises when the draft is cleared or replaced. Submit then starts with a new form. */
export const useDraftGeneration = create(() => 0);

// A draft must open whole in every later release. drafts.test.tsx publishes one of each version.
export const draftStore = createUserStore<{ draft: Draft | null }>({
  name: 'draft',
  version: 1,
  retention: 'account',
  initialState: { draft: null },
  onWriteError: () => {
    useDraftWriteStatus.setState({ hasFailed: true });
    showToast(i18n.t('compose.draft.saveFailed'));
  },
});

function setDraft(draft: Draft | null): void {
  useDraftWriteStatus.setState({ hasFailed: false });
  draftStore.setState({ draft });
}

function writeDraft(values: PostFormValues, idempotencyKey: string = randomUUID()): string {
  setDraft({ values, idempotencyKey, savedAt: new Date().toISOString() });
  return idempotencyKey;
}

export function getDraftValues(): PostFormValues {
  return { ...emptyPostValues, ...draftStore.getState().draft?.values };
}

/** The first change also creates the idempotency key, so it is on disk before any request. */
export function saveDraft(values: PostFormValues): void {
  if (shallow(values, getDraftValues())) return;
  // Whatever is written after all text was erased is another post.
  const isEmptied = values.title.trim() === '' && values.body.trim() === '';
  writeDraft(values, isEmptied ? undefined : draftStore.getState().draft?.idempotencyKey);
}

/** Starts another draft with `values`. The caller removes the previous draft's photo. */
export function replaceDraft(values: PostFormValues): void {
  writeDraft(values);
  useDraftGeneration.setState((generation) => generation + 1);
}

/** Selects `category` in Submit, unless the member has already begun a draft. */
export function preselectCategory(category: PostFormValues['category']): void {
  if (!hasContent(getDraftValues())) replaceDraft({ ...emptyPostValues, category });
}

export function clearDraft(): void {
  setDraft(null);
  useDraftGeneration.setState((generation) => generation + 1);
}

/** Detaches the draft from any post that an earlier attempt created. Returns the new key. */
export function renewIdempotencyKey(): string {
  return writeDraft(getDraftValues());
}

export function getIdempotencyKey(): string {
  return draftStore.getState().draft?.idempotencyKey ?? renewIdempotencyKey();
}
