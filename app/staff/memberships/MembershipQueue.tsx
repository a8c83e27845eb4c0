import type { TopTab } from '@/components/TopTabs';

export function useMembershipQueueTab(): TopTab {
  return { name: 'MembershipQueue', label: 'Membership', content: <></> };
}
