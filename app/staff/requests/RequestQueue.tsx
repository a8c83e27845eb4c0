import type { TopTab } from '@/components/TopTabs';

export function useRequestQueueTab(): TopTab {
  return { name: 'RequestQueue', label: 'Request', content: <></> };
}
