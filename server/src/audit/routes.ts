import type { Routes } from '../http/routes';

export const auditRoutes: Routes = async () => {};
