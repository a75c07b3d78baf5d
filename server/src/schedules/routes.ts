import type { Routes } from '../http/routes';

export const scheduleRoutes: Routes = async () => {};
