import type { Server } from '../http/server';
import type { Services } from '../services';

export function registerLikeRoutes(_server: Server, _services: Services): void {}
