import type { ReactElement } from 'react';

import { useVerifyCode } from '@/api/accounts';
import type { RouteProps } from '@/app/navigation/types';

import { CodeForm } from './CodeForm';

/** Finishes a registration or a sign-in by phone. The new session replaces this navigator. */
export function AuthCodeScreen({ route }: RouteProps<'AuthCode'>): ReactElement {
  const { codeRequest, action } = route.params;
  const verifyCode = useVerifyCode();
  return (
    <CodeForm
      codeRequest={codeRequest}
      onSubmit={(code) => verifyCode.mutateAsync({ ...action, contact: codeRequest.contact, code })}
    />
  );
}
