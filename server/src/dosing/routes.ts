import type { Routes } from '../http/routes';

export const dosingRoutes: Routes = async () => {};
