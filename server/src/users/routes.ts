import type { Server } from '../http/server';
import type { Services } from '../services';

export function registerUserRoutes(_server: Server, _services: Services): void {}
