import type { Server } from '../http/server';
import type { Services } from '../services';

export function registerPostRoutes(_server: Server, _services: Services): void {}
