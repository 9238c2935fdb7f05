import type { RegisterChild } from '@rollbook/core/attendance/schema';
import type { RegisterStore } from './store';

export const HAS_KEYBOARD: boolean = false;
export const focusRow = (_store: RegisterStore, _childId: string): void => undefined;
export const useRegisterKeys = (_listed: RegisterChild[], _columns: number): void => undefined;
