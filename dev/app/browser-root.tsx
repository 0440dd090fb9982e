import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { browserServices } from '../fakes/app/browser-services';
import { handleReturnKey } from '../fakes/app/return-key';
import { createDevApp } from './create-dev-app';
import { PreviewPage } from './preview/preview-page';

const MAX_PHONE_WIDTH = 520;

const DevApp = createDevApp(browserServices);

document.addEventListener('keydown', handleReturnKey, { capture: true });

export function BrowserRoot(): ReactElement {
  return useWindowDimensions().width > MAX_PHONE_WIDTH ? <PreviewPage /> : <DevApp />;
}
