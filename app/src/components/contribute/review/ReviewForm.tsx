import type { DraftFormValues } from '@pilas/core/contribution';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDraftActions } from '../../../hooks/useDraftActions';
import { useReviewForm } from '../../../hooks/useReviewForm';
import { useRootNavigation } from '../../../navigation/routes';
import type { Draft } from '../../../storage/drafts';
import { spacing } from '../../../theme';
import { AppText, Button, Screen, ScreenHeader, TextButton, ToggleRow } from '../../ui';
import { DiscardDraftButton } from '../DiscardDraftButton';
import { CategoryField } from './CategoryField';
import { NutritionTable } from './NutritionTable';
import { PendingChangesNotice } from './PendingChangesNotice';
import { ReviewNotice } from './ReviewNotice';
import { ReviewPhotos } from './ReviewPhotos';
import { ReviewTextField } from './ReviewTextField';

interface Props {
  draft: Draft;
  storedValues: DraftFormValues;
}

export function ReviewForm({ draft, storedValues }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const navigation = useRootNavigation();
  const { saveForm, submitForm, retakePhotos } = useDraftActions(draft);
  const { form, values } = useReviewForm(storedValues, saveForm);
  const { isSubmitted, errors } = form.formState;

  const header = (
    <>
      <ScreenHeader title={t('contribute.review.title')}>
        <DiscardDraftButton draft={draft} onDiscard={navigation.goBack} />
      </ScreenHeader>
      <ReviewPhotos photos={draft.photos} />
    </>
  );
  const footer = (
    <>
      {isSubmitted && Object.keys(errors).length > 0 && (
        <AppText role="alert" variant="secondary" color="danger" maxFontSizeMultiplier={1.4} isCentered>
          {t('contribute.review.invalid')}
        </AppText>
      )}
      <Button
        label={t('contribute.review.submit')}
        onPress={() => void form.handleSubmit(() => submitForm(form.getValues()))()}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer}>
        <ReviewNotice draft={draft} />
        <ReviewTextField name="name" label={t('contribute.fields.name')} />
        <View style={styles.row}>
          <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 170 * fontScale }}>
            <ReviewTextField name="brand" label={t('contribute.fields.brand')} autoCapitalize="words" />
          </View>
          <View style={{ flexGrow: 1, flexBasis: 120 * fontScale }}>
            <ReviewTextField name="quantity" label={t('contribute.fields.quantity')} autoCapitalize="none" />
          </View>
        </View>
        <CategoryField />
        <NutritionTable values={values} servingColumn={draft.servingColumn} />
        <ReviewTextField
          multiline
          name="ingredientsText"
          label={t('contribute.fields.ingredientsText')}
          hint={t('contribute.review.ingredientsHint')}
        />
        <ToggleRow
          title={t('contribute.fields.hasSweeteners')}
          description={t('contribute.review.sweetenersHint')}
          isOn={values.hasSweeteners}
          onChange={(isOn) => form.setValue('hasSweeteners', isOn)}
        />
        {draft.knownProduct && <PendingChangesNotice knownProduct={draft.knownProduct} values={values} />}
        <TextButton label={t('contribute.actions.retakePhotos')} onPress={retakePhotos} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.gap },
});
