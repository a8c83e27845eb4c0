import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreatePass, usePasses } from '@/api/passes';
import type { RouteProps } from '@/app/navigation/types';
import { DateTimeField } from '@/app/shared/DateTimeField';
import { PASS_TYPE_ICONS } from '@/app/shared/passes/GuestRow';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { ChoiceChips } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { type PassContent, passContentSchema } from '@/domain/operations/passes';
import { type Guest, PASS_TYPES } from '@/domain/pass';
import { getDefaultValidity, listDistinctGuests } from '@/domain/passRules';
import { formatPlate } from '@/domain/plate';
import { useDependencies } from '@/lib/dependencies';
import { useComplex, useMembership } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

type PassValues = PassContent & { plate: string };

const RECENT_GUEST_COUNT = 6;

function getGuestValues(
  guest: Guest | undefined,
): Pick<PassValues, 'type' | 'guestName' | 'plate'> {
  return {
    type: guest?.type ?? 'pedestrian',
    guestName: guest?.guestName ?? '',
    plate: formatPlate(guest?.plate ?? ''),
  };
}

export function NewPassScreen({ route }: RouteProps<'NewPass'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useDependencies();
  const { apartmentId } = useMembership();
  const { timezone } = useComplex();
  const now = useCurrentTime();
  const createPass = useCreatePass();
  const form = useSchemaForm<PassValues, PassContent>(passContentSchema, {
    ...getGuestValues(route.params?.guest),
    ...getDefaultValidity(now, timezone),
    multiUse: false,
  });
  const { control } = form;
  const [type, validFrom] = useWatch({ control, name: ['type', 'validFrom'] });
  // A start that is moved past the end takes the end with it.
  useEffect(() => {
    if (validFrom >= form.getValues('validTo'))
      form.setValue('validTo', getDefaultValidity(validFrom, timezone).validTo, {
        shouldValidate: true,
      });
  }, [form, timezone, validFrom]);

  const submission = useSubmission(
    form,
    async (content) => {
      const { passId } = await createPass.mutateAsync({ ...content, apartmentId });
      playHaptic('success');
      navigation.dispatch(StackActions.replace('PassDetail', { passId }));
    },
    { passEndsInPast: 'validTo' },
  );

  return (
    <FormScreen
      title={t('passes.form.title')}
      subtitle={useResidenceLabel()}
      actions={[
        {
          icon: 'format-list-bulleted',
          label: t('passes.title'),
          onPress: () => navigation.navigate('Passes'),
        },
      ]}
      submission={submission}
      submitLabel={t('passes.form.submit')}
    >
      <RecentGuests
        onSelect={(guest) =>
          form.reset({ ...form.getValues(), ...getGuestValues(guest) }, { keepDefaultValues: true })
        }
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('passes.form.type')}
        choices={PASS_TYPES.map((value) => ({
          value,
          label: t(`passes.types.${value}`),
          icon: PASS_TYPE_ICONS[value],
        }))}
      />
      <TextField
        control={control}
        name="guestName"
        label={t('passes.form.guestName')}
        placeholder={t('passes.form.guestNamePlaceholder')}
        autoCapitalize="words"
      />
      {type === 'vehicle' && (
        <TextField
          control={control}
          name="plate"
          label={t('passes.form.plate')}
          hint={t('passes.form.plateHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <DateTimeField
        control={control}
        name="validFrom"
        label={t('passes.from')}
        minimum={Math.min(now, validFrom)}
      />
      <DateTimeField
        control={control}
        name="validTo"
        label={t('passes.until')}
        minimum={validFrom}
      />
      <SwitchField
        control={control}
        name="multiUse"
        label={t('passes.multiUse')}
        hint={t('passes.form.multiUseHint')}
      />
    </FormScreen>
  );
}

function RecentGuests({ onSelect }: { onSelect(guest: Guest): void }): ReactElement | null {
  const { t } = useTranslation();
  const guests = listDistinctGuests(usePasses().data ?? []).slice(0, RECENT_GUEST_COUNT);
  if (guests.length === 0) return null;
  return (
    <FieldFrame label={t('passes.form.recentGuests')}>
      <ChoiceChips<Guest>
        choices={guests.map((guest) => ({
          value: guest,
          label: guest.plate ? `${guest.guestName} · ${formatPlate(guest.plate)}` : guest.guestName,
          icon: 'history',
        }))}
        value={null}
        onChange={onSelect}
      />
    </FieldFrame>
  );
}
