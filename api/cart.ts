import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Cart } from '@/domain/cart';
import { useAccountStorage } from '@/lib/accountStorage';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

interface CartStore {
  /** Null when the cart is empty, and while it loads. */
  cart: Cart | null;
  saveCart(cart: Cart | null): void;
}

/** The account's cart in the current complex. It is stored on the phone, and the query cache shares it between screens. */
export function useCart(): CartStore {
  const { values } = useAccountStorage();
  const { reportError } = useDependencies();
  const queryClient = useQueryClient();
  const storageKey = `cart.${useComplex().id}`;
  const { data } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => JSON.parse((await values.getItem(storageKey)) ?? 'null') as Cart | null,
    networkMode: 'always',
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
  return {
    cart: data ?? null,
    saveCart(cart) {
      queryClient.setQueryData([storageKey], cart);
      values.setItem(storageKey, JSON.stringify(cart)).catch(reportError);
    },
  };
}
