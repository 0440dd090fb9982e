import type { Server } from '../http/server';
import type { Services } from '../services';

export function registerBookmarkRoutes(_server: Server, _services: Services): void {}
