import type { Routes } from '../http/routes';

export const checkRoutes: Routes = async () => {};
