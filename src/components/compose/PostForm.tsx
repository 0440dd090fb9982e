import { POST_CATEGORIES, type Post } from '@quadwire/contract';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { PostFormState } from '../../hooks/compose/usePostForm';
import { spacing } from '../../theme';
import type { PostFieldName } from '../../utils/postFormValues';
import {
  AppText,
  ConnectionBanner,
  ScreenScrollView,
  SegmentedField,
  SuspensionBanner,
} from '../common';
import { EndedEventWarning } from './EndedEventWarning';
import { EventTimeField } from './EventTimeField';
import { EventTimeNotes } from './EventTimeNotes';
import { PhotoField } from './PhotoField';
import { PostTextField } from './PostTextField';
import { UploadProgress } from './UploadProgress';

const fieldOrder: PostFieldName[] = [
  'title',
  'body',
  'eventStart',
  'eventEnd',
  'eventLocation',
  'imagePath',
  'imageAltText',
];
/** Of a taller field, only this much above its error is scrolled into view. */
const maxRevealedFieldHeight = 200;

interface PostFormProps {
  form: PostFormState;
  offlineMessage: string;
  editedPost?: Post;
  /** Shown before the first field. */
  notice?: ReactNode;
  /** Scrolls `notice` into view. */
  hasConflict?: boolean;
  /** Shown after the last field. */
  children?: ReactNode;
}

/** The body of Submit and Edit. */
export function PostForm({
  form,
  offlineMessage,
  editedPost,
  notice,
  hasConflict = false,
  children,
}: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { isSubmitting } = form;
  const { values, errors, submitCount, setFieldValue } = form.formik;
  const { uploadProgress, cancelUpload } = form.mutation;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldsRef = useRef<View>(null);
  const firstErrorRef = useRef<View>(null);
  const bodyInputRef = useRef<TextInput>(null);

  const firstErrorName = fieldOrder.find((name) => errors[name] !== undefined);
  const hasFirstError = (...names: PostFieldName[]): boolean =>
    names.some((name) => name === firstErrorName);

  const scrollToFirstError = useEffectEvent(() => {
    if (fieldsRef.current === null) return;
    firstErrorRef.current?.measureLayout(fieldsRef.current, (_left, top, _width, height) => {
      const y = top + Math.max(0, height - maxRevealedFieldHeight) - spacing.lg;
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) scrollToFirstError();
  }, [submitCount, isSubmitting]);

  useEffect(() => {
    if (hasConflict) scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [hasConflict, isMotionReduced]);

  const hasNewTimes =
    values.eventStart !== editedPost?.eventStart || values.eventEnd !== editedPost.eventEnd;

  return (
    <>
      <ConnectionBanner message={offlineMessage} style={styles.banner} />
      {uploadProgress !== null && (
        <UploadProgress fraction={uploadProgress} onCancel={cancelUpload} />
      )}
      <ScreenScrollView
        ref={scrollViewRef}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        <View ref={fieldsRef} style={styles.fields}>
          <SuspensionBanner />
          {notice}
          <SegmentedField
            label={t('compose.category.label')}
            options={POST_CATEGORIES.map((value) => ({
              value,
              label: t(`compose.category.${value}`),
            }))}
            value={values.category}
            onChange={(category) => {
              if (!isSubmitting) void setFieldValue('category', category);
            }}
          >
            {values.category === 'extra' && (
              <AppText variant="caption" color="textTertiary">
                {t('compose.category.extraHint')}
              </AppText>
            )}
          </SegmentedField>
          <View ref={hasFirstError('title') ? firstErrorRef : null}>
            <PostTextField
              form={form}
              name="title"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => bodyInputRef.current?.focus()}
            />
          </View>
          <View ref={hasFirstError('body') ? firstErrorRef : null} style={styles.story}>
            <PostTextField ref={bodyInputRef} form={form} name="body" />
          </View>
          {values.category === 'event' && (
            <>
              <View
                ref={hasFirstError('eventStart', 'eventEnd') ? firstErrorRef : null}
                style={styles.eventTimes}
              >
                <EventTimeField form={form} name="eventStart" />
                <EventTimeField form={form} name="eventEnd" />
              </View>
              <EventTimeNotes eventStart={values.eventStart} eventEnd={values.eventEnd} />
              {hasNewTimes && <EndedEventWarning form={form} />}
              <View ref={hasFirstError('eventLocation') ? firstErrorRef : null}>
                <PostTextField form={form} name="eventLocation" />
              </View>
            </>
          )}
          <View ref={hasFirstError('imagePath', 'imageAltText') ? firstErrorRef : null}>
            <PhotoField form={form} editedPost={editedPost} />
          </View>
        </View>
        {children}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  content: { flexGrow: 1, paddingTop: spacing.sm },
  fields: { flexGrow: 1, gap: spacing.xl },
  story: { flexGrow: 1 },
  eventTimes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xl },
});
