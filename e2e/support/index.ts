export { expect } from '@playwright/test';

export { expectNoAxeViolations, getScreenText } from './accessibility';
export { fillPostForm, openProfile, openTab, publishPost, signIn } from './actions';
export { goOffline, goOnline } from './device';
export { test } from './fixtures';
export { expectPostDetail, expectPostTitles, getPostRow, getPostRows, openPost } from './posts';
