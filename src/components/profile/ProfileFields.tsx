import { TEXT_LIMITS } from '@quadwire/contract';
import { useRef, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { ProfileForm, ProfileValues } from '../../hooks/profile/useProfileForm';
import { useCurrentUser } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { Avatar, Button, FormField } from '../common';

interface ProfileFieldsProps {
  form: ProfileForm;
  submitLabel: string;
}

export function ProfileFields({ form, submitLabel }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const memberId = useCurrentUser().id;
  const facultyInputRef = useRef<TextInput>(null);

  function getFieldProps(name: keyof ProfileValues): ComponentProps<typeof FormField> {
    return {
      label: t(`profile.${name}.label`),
      placeholder: t(`profile.${name}.placeholder`),
      value: form.values[name],
      error: form.errors[name],
      characterLimit: TEXT_LIMITS[name].max,
      autoCapitalize: 'words',
      readOnly: form.write.isPending,
      onChangeText: (text) => form.setFieldValue(name, text),
    };
  }

  return (
    <View style={styles.fields}>
      <View style={styles.avatar}>
        <Avatar memberId={memberId} name={form.values.displayName} size={96} />
      </View>
      <FormField
        {...getFieldProps('displayName')}
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => facultyInputRef.current?.focus()}
      />
      <FormField
        {...getFieldProps('faculty')}
        ref={facultyInputRef}
        isOptional
        enterKeyHint="done"
      />
      <Button label={submitLabel} isLoading={form.write.isPending} onPress={form.submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xxl + spacing.xs },
  avatar: { alignItems: 'center', paddingTop: spacing.md },
});
