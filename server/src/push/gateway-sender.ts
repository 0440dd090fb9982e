import type { Config } from '../config';
import type { PushSender } from './push-sender';

/** Returns null if `config.pushGatewayUrl` is unset. */
export function createGatewaySender(_config: Config): PushSender | null {
  return null;
}
