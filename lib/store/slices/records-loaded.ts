import { createAction } from '@reduxjs/toolkit';
import type { LoadedRecords } from '@/lib/storage/load-records';

export const recordsLoaded = createAction<LoadedRecords>('recordsLoaded');
