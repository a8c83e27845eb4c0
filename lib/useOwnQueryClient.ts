import type { QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from './dependencies';
import { createQueryClient } from './queryCache';

/** A query client that lives as long as the calling component, so that no two accounts share a cache. */
export function useOwnQueryClient(): QueryClient {
  const { reportError } = useDependencies();
  return useState(() => createQueryClient(reportError))[0];
}
