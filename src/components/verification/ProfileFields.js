import { subYears } from 'date-fns/subYears';
import Lock from 'lucide-react-native/icons/lock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '../common/DateField';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { TextField } from '../common/TextField';
import { CountryField } from './CountryField';

const MIN_AGE_YEARS = 18;
const MAX_AGE_YEARS = 120;
const TYPICAL_AGE_YEARS = 30;

const INPUT_PROPS = {
  firstName: { autoComplete: 'given-name', maxLength: 100 },
  lastName: { autoComplete: 'family-name', maxLength: 100 },
  addressLine: { autoComplete: 'street-address', maxLength: 200 },
  city: { textContentType: 'addressCity', maxLength: 100 },
  postcode: { autoComplete: 'postal-code', autoCapitalize: 'characters', maxLength: 20 },
  phone: { autoComplete: 'tel', inputMode: 'tel', numeric: true, maxLength: 40 },
};

export function ProfileSkeleton() {
  return (
    <Skeleton className="gap-4 px-4 pt-3">
      {Object.keys(INPUT_PROPS).map((name) => (
        <View key={name} className="gap-2">
          <SkeletonBlock className="h-3 w-1/4" />
          <SkeletonBlock className="h-12" />
        </View>
      ))}
    </Skeleton>
  );
}

/** The return key moves the focus to the field `nextName`. */
function ProfileTextField({ form, name, nextName, optional = false, ...props }) {
  const { t } = useTranslation();
  const validate = (text) => optional || text.trim() !== '' || t(`profile.errors.${name}`);
  return (
    <TextField
      control={form.control}
      name={name}
      label={t(`profile.fields.${name}`)}
      rules={{ validate }}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      {...INPUT_PROPS[name]}
      {...props}
    />
  );
}

function BirthDateField({ control, disabled }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'dob',
    rules: { required: t('profile.errors.dob') },
  });
  const today = new Date();
  return (
    <DateField
      label={t('profile.fields.dob')}
      hint={!disabled && t('refusals.underage', { minAge: MIN_AGE_YEARS })}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
      initialDate={subYears(today, TYPICAL_AGE_YEARS)}
      minimumDate={subYears(today, MAX_AGE_YEARS)}
      maximumDate={subYears(today, MIN_AGE_YEARS)}
      disabled={disabled}
    />
  );
}

export function ProfileFields({ form, isIdentityLocked, onUnlockIdentity }) {
  const { t } = useTranslation();
  const isEditable = !isIdentityLocked;
  return (
    <>
      <SectionHeader title={t('profile.identitySection')} className="-mb-2" />
      {isIdentityLocked && (
        <Notice
          tint="neutral"
          icon={Lock}
          message={t('profile.identityLocked')}
          action={{ label: t('profile.correct'), onPress: onUnlockIdentity }}
        />
      )}
      <ProfileTextField
        form={form}
        name="firstName"
        nextName="lastName"
        hint={isEditable && t('profile.firstNameHint')}
        editable={isEditable}
      />
      <ProfileTextField
        form={form}
        name="lastName"
        optional
        hint={isEditable && t('profile.lastNameHint')}
        editable={isEditable}
      />
      <BirthDateField control={form.control} disabled={isIdentityLocked} />

      <SectionHeader title={t('profile.contactSection')} className="-mb-2" />
      <CountryField control={form.control} />
      <ProfileTextField form={form} name="addressLine" nextName="city" />
      <View className="flex-row gap-3">
        <ProfileTextField form={form} name="city" nextName="postcode" className="flex-[3]" />
        <ProfileTextField
          form={form}
          name="postcode"
          nextName="phone"
          optional
          className="flex-[2]"
        />
      </View>
      <ProfileTextField form={form} name="phone" hint={t('profile.phoneHint')} />
    </>
  );
}
