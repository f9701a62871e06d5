import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formRemoved, selectUploadedUrls } from '../../store/selling/unsaved.slice';
import { selectUserId } from '../../store/session/session.slice';
import type { PostingPhoto } from '../../types/posting.types';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { PillButton } from '../PillButton';
import { Screen } from '../Screen';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { PostingFields } from './PostingFields';
import { type PersistedFormOptions, usePersistedForm } from './usePersistedForm';
import { ScrollToFieldContext } from './usePostingField';
import { type SaveCallbacks, useSavePosting } from './useSavePosting';

interface Props<Saved> extends PersistedFormOptions, SaveCallbacks<Saved> {
  title: string;
  /** Rendered before and after the fields that sales and events share. */
  leadingFields?: ReactNode;
  trailingFields?: ReactNode;
}

const PostingFormScreen = <Saved,>(props: Props<Saved> & { onDiscard(): void }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const persistedForm = usePersistedForm(props);
  const { id, form, isRestored } = persistedForm;
  const { submitForm, isSaving, errorMessage } = useSavePosting(props, persistedForm);
  const uploadedUrls = useAppSelector(state => selectUploadedUrls(state, id));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);

  const scrollToField = useCallback((field: View) => {
    if (fieldsRef.current) {
      field.measureLayout(fieldsRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
    }
  }, []);

  const discardChanges = (): void => {
    dispatch(formRemoved(id));
    props.onDiscard();
  };

  const isUploaded = ({ uri, isRemote }: PostingPhoto): boolean => isRemote || uri in uploadedUrls;
  const photos = form.getValues('photos');
  const uploadedCount = photos.filter(isUploaded).length;

  const footer = (
    <>
      {errorMessage !== undefined && (
        <Banner
          look="error"
          icon="alert-circle-outline"
          text={t('selling.form.notSaved', { reason: errorMessage })}
        />
      )}
      {isSaving && uploadedCount < photos.length && (
        <AppText variant="caption" tone="muted" centered>
          {t('selling.photos.progress', { uploadedCount, total: photos.length })}
        </AppText>
      )}
      <PillButton label={t('common.save')} busy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={props.title} scrolls scrollRef={scrollViewRef} footer={footer}>
      <FormProvider {...form}>
        <ScrollToFieldContext value={scrollToField}>
          <View
            ref={fieldsRef}
            collapsable={false}
            style={[styles.fields, isSaving && styles.readOnly]}
          >
            {isRestored && (
              <Banner
                icon="history"
                text={t('selling.form.restored')}
                action={{
                  label: t('selling.form.discard'),
                  onPress: () => setIsConfirmingDiscard(true),
                }}
              />
            )}
            {props.leadingFields}
            <PostingFields type={props.type} isUploaded={isUploaded} />
            {props.trailingFields}
          </View>
        </ScrollToFieldContext>
      </FormProvider>
      {isConfirmingDiscard && (
        <ConfirmSheet
          destructive
          title={t('selling.form.discardTitle')}
          text={t('selling.form.discardText')}
          confirmLabel={t('selling.form.discard')}
          onConfirm={discardChanges}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
};

/** The screen that creates or edits a sale or an event. */
export const PostingForm = <Saved,>(props: Props<Saved>): ReactElement => {
  const userId = useAppSelector(selectUserId);
  const [previousUserId, setPreviousUserId] = useState(userId);
  const [resetCount, setResetCount] = useState(0);
  const resetForm = (): void => setResetCount(resetCount + 1);

  // A guest's values survive sign-in, but one user's values must never show to another.
  if (userId !== previousUserId) {
    setPreviousUserId(userId);
    if (previousUserId !== null) {
      resetForm();
    }
  }
  return (
    <PostingFormScreen
      key={[resetCount, props.type, props.editedId].join()}
      {...props}
      onDiscard={resetForm}
    />
  );
};

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  // A change made during a save would be missing from the request.
  readOnly: { pointerEvents: 'box-only' },
});
