import type { TopTab } from '@/components/TopTabs';

export function useReadingQueueTab(): TopTab {
  return { name: 'ReadingQueue', label: 'Reading', content: <></> };
}
