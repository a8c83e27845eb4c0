import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import Joi from 'joi';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequestCode, useSignInWithEmail } from '@/api/accounts';
import type { RouteProps } from '@/app/navigation/types';
import appIcon from '@/assets/logo.png';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { ErrorNotice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsViewportShort } from '@/components/useIsViewportShort';
import { contactSchema, formatContact, isEmail } from '@/domain/contact';
import { LANGUAGE_NAMES } from '@/domain/language';
import { passwordSchema } from '@/domain/operations/accounts';
import { createStyles, usePalette } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { ContactField } from './fields';

const formSchema = Joi.object({ contact: contactSchema, password: passwordSchema });
/** Keeps the Sign in button in view above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function SignInScreen({ route }: RouteProps<'SignIn'>): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { onBand } = usePalette();
  const insets = useSafeAreaInsets();
  const isShort = useIsViewportShort();
  const navigation = useNavigation();
  const { language } = useFormats();
  const otherLanguage = language === 'ru' ? 'en' : 'ru';
  const signInWithEmail = useSignInWithEmail();
  const requestCode = useRequestCode();
  const form = useSchemaForm(formSchema, { contact: '', password: '' });

  const submission = useSubmission(form, async (credentials) => {
    if (isEmail(credentials.contact)) return signInWithEmail.mutateAsync(credentials);
    const codeRequest = { ...credentials, purpose: 'signIn', language } as const;
    await requestCode.mutateAsync(codeRequest);
    return navigation.navigate('AuthCode', { codeRequest, action: { purpose: 'signIn' } });
  });

  // After a password reset, the contact is filled in.
  const { params } = route;
  useEffect(
    () => params && form.reset({ contact: formatContact(params.contact), password: '' }),
    [form, params],
  );

  return (
    <View testID="screen-SignIn" style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <Column gap={spacing.tiny} style={[styles.hero, isShort && styles.shortHero]}>
          {!isShort && <Image source={appIcon} alt="" style={styles.logo} />}
          <Text variant="amount" role="heading" color={onBand} maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
          <Text color={onBand} maxFontSizeMultiplier={1.3} style={styles.tagline}>
            {t('accounts.tagline')}
          </Text>
        </Column>
        <Column gap={spacing.page} style={styles.form}>
          <Text variant="section">{t('accounts.signInTitle')}</Text>
          <ContactField control={form.control} />
          <PasswordField
            control={form.control}
            name="password"
            label={t('accounts.password')}
            returnKeyType="go"
            onSubmitEditing={submission.submitForm}
          />
          <Button
            variant="text"
            isCompact
            label={t('accounts.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { contact: form.getValues('contact') })
            }
            style={styles.forgotButton}
          />
          <ErrorNotice error={submission.error} />
          <Button
            label={t('accounts.signIn')}
            isLoading={submission.isSubmitting}
            onPress={submission.submitForm}
          />
          <Button
            variant="tonal"
            label={t('accounts.register')}
            onPress={() => navigation.navigate('Register')}
          />
        </Column>
        <Row isWrapping gap={0} style={styles.links}>
          <Button
            variant="text"
            isCompact
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <Button
            variant="text"
            isCompact
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => i18n.changeLanguage(otherLanguage)}
          />
        </Row>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  statusBar: { backgroundColor: palette.band },
  content: { flexGrow: 1 },
  hero: {
    paddingHorizontal: spacing.large,
    paddingTop: 48,
    paddingBottom: 32,
    backgroundColor: palette.band,
  },
  shortHero: { paddingTop: spacing.page, paddingBottom: spacing.page },
  logo: { width: 68, height: 68, borderRadius: 18, marginBottom: spacing.gap },
  tagline: { fontSize: 16 },
  form: { flexGrow: 1, padding: spacing.large },
  forgotButton: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.small,
    marginRight: -spacing.gap,
  },
  links: { justifyContent: 'center', paddingBottom: spacing.small },
}));
