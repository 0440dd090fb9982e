export { expect } from '@playwright/test';

export { fillPostForm, openProfile, openTab, publishPost, signIn, signOut } from './actions';
export { getButton, getField, getScreenText, goBack } from './controls';
export { goOffline, goOnline } from './device';
export { test } from './fixtures';
export { expectPostDetail, expectPostTitles, getPostRow, getPostRows, openPost } from './posts';
