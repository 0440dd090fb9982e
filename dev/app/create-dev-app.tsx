import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../App';
import packageJson from '../../package.json';
import type { PlatformServices } from '../../src/platform/services';
import { FakeNotificationBanner } from '../fakes/app/notification-banner';
import { createFakePushService } from '../fakes/app/push-service';
import { serverUrls } from './server-urls';

/** Returns the app with `platformServices`, the development server's address and the push fake. */
export function createDevApp(
  platformServices: Omit<PlatformServices, 'pushService'>,
): ComponentType {
  const services = {
    ...platformServices,
    apiUrl: serverUrls.apiUrl,
    appVersion: packageJson.version,
    pushService: createFakePushService(serverUrls.pushRelayUrl),
  };
  return function DevApp(): ReactElement {
    return (
      <View style={styles.container}>
        <App services={services} />
        <FakeNotificationBanner />
      </View>
    );
  };
}

const styles = StyleSheet.create({ container: { flex: 1 } });
