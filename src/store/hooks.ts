import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { AppServices } from '@/services/AppServices';

import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk = ThunkAction<Promise<void>, RootState, AppServices, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
