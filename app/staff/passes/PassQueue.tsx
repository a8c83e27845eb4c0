import type { TopTab } from '@/components/TopTabs';

export function usePassQueueTab(): TopTab {
  return { name: 'PassQueue', label: 'Pass', content: <></> };
}
