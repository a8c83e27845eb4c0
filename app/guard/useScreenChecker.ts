import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { type PassChecker, usePassChecker } from '@/api/gate';

/**
 * A checker whose verdict is dropped when its screen loses focus, so that an old verdict is never
 * taken for the next guest's. A failed check stays, because its retry needs the same idempotency key.
 */
export function useScreenChecker(): PassChecker {
  const navigation = useNavigation();
  const checker = usePassChecker();
  useEffect(
    () => (checker.result ? navigation.addListener('blur', checker.finishCheck) : undefined),
    [checker, navigation],
  );
  return checker;
}
