import type { Routes } from '../route';

export const pushRoutes: Routes = {};
