import {
  formatPhoneNumber,
  getCountryCallingCode,
  LANGUAGES,
  SUPPORTED_COUNTRIES,
  type EmergencyContact,
} from '@kelok/core';
import { randomUUID } from 'expo-crypto';
import { useLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMenuField } from '@/components/ui/FormMenuField';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useEmergencyContacts, useSaveContactMutation } from '@/hooks/queries/useEmergencyContacts';
import { useCurrentCountry } from '@/hooks/useCurrentCountry';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { navigateBack } from '@/lib/navigateBack';
import { contactFormSchema, parseContactNumber } from '@/lib/safety/contactForm';
import { useLanguage } from '@/store/settingsStore';

import { DeleteContactButton } from './DeleteContactButton';
import { ImportContactButton } from './ImportContactButton';

/** Edits `contact`, or adds one when it is undefined. */
export function EmergencyContactForm({
  contact,
}: {
  contact: EmergencyContact | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(() => contact?.id ?? randomUUID());
  const otherContacts = (useEmergencyContacts() ?? []).filter((other) => other.id !== id);
  const ownLanguage = useLanguage();
  const [{ regionCode }] = useLocales();
  const homeCountry = SUPPORTED_COUNTRIES.find((code) => code === regionCode);
  const currentCountry = useCurrentCountry();
  const save = useSaveContactMutation();
  const { control, handleSubmit, setError, setValue } = useSchemaForm(contactFormSchema, {
    name: contact?.name ?? '',
    country: homeCountry ?? currentCountry ?? SUPPORTED_COUNTRIES[0],
    phoneText: contact ? formatPhoneNumber(contact.phoneE164) : '',
    language: contact?.language ?? ownLanguage,
  });
  const [phoneText, country] = useWatch({ control, name: ['phoneText', 'country'] });
  const phone = parseContactNumber({ phoneText, country }, otherContacts);
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty);

  function closeForm(): void {
    releaseGuard();
    navigateBack();
  }

  function fillForm(name: string, phoneNumber: string): void {
    setValue('name', name, { shouldDirty: true, shouldValidate: true });
    setValue('phoneText', phoneNumber, { shouldDirty: true, shouldValidate: true });
  }

  const submitForm = handleSubmit(({ name, language }) => {
    if ('problem' in phone) {
      setError(
        'phoneText',
        { message: t(`safety.form.phoneProblems.${phone.problem}`) },
        { shouldFocus: true },
      );
    } else {
      save.mutate({ id, name, language, phoneE164: phone.phoneE164 }, { onSuccess: closeForm });
    }
  });

  return (
    <>
      {!contact && <ImportContactButton onImport={fillForm} />}
      <FormTextField
        control={control}
        name="name"
        label={t('safety.form.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="phoneText"
        label={t('safety.form.phone')}
        hint={
          'problem' in phone
            ? t('safety.form.phoneHint')
            : t('safety.form.phonePreview', { number: formatPhoneNumber(phone.phoneE164) })
        }
        keyboardType="phone-pad"
        // Autofill would offer the rider's own number.
        autoComplete="off"
      />
      {!phoneText.includes('+') && (
        <FormMenuField
          control={control}
          name="country"
          label={t('safety.form.country')}
          options={SUPPORTED_COUNTRIES}
          getOptionLabel={(option) =>
            `${t(`places.countries.${option}`)} (+${getCountryCallingCode(option)})`
          }
        />
      )}
      <FormMenuField
        control={control}
        name="language"
        label={t('safety.form.language')}
        hint={t('safety.form.tellThem')}
        options={LANGUAGES}
        getOptionLabel={(option) => LANGUAGE_NAMES[option]}
      />
      <SubmitButton label={t('common.save')} mutation={save} onPress={submitForm} />
      {contact && <DeleteContactButton contact={contact} onDeleted={closeForm} />}
    </>
  );
}
