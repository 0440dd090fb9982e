import type { Server } from '../http/server';
import type { Services } from '../services';

export function registerFeedRoutes(_server: Server, _services: Services): void {}
