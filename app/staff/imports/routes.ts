import type { ScreenMap } from '@/app/navigation/types';
import type { ImportKind } from '@/domain/import';

import { ImportScreen } from './ImportScreen';

export type StaffImportsRoutes = { Import: { kind: ImportKind } };

export const staffImportsScreens: ScreenMap<StaffImportsRoutes> = { Import: ImportScreen };
