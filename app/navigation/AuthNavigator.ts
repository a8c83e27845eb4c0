import { PrivacyScreen } from '@/app/account/PrivacyScreen';
import { AuthCodeScreen } from '@/app/auth/AuthCodeScreen';
import { ForgotPasswordScreen } from '@/app/auth/ForgotPasswordScreen';
import { RegisterScreen } from '@/app/auth/RegisterScreen';
import { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import type { CodeAction, RequestCodeInput } from '@/domain/operations/accounts';

import { createStack } from './createNavigator';

export type AuthRoutes = {
  SignIn: { contact: string } | undefined;
  Register: undefined;
  ForgotPassword: { contact: string };
  AuthCode: { codeRequest: RequestCodeInput; action: CodeAction };
  ResetPassword: { codeRequest: RequestCodeInput };
  Privacy: undefined;
};

export const AuthNavigator = createStack<AuthRoutes>({
  SignIn: SignInScreen,
  Register: RegisterScreen,
  ForgotPassword: ForgotPasswordScreen,
  AuthCode: AuthCodeScreen,
  ResetPassword: ResetPasswordScreen,
  Privacy: PrivacyScreen,
});
