import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraftActions } from '../../../hooks/useDraftActions';
import { getBlockingFailure } from '../../../services/draftStatus';
import type { Draft } from '../../../storage/drafts';
import { AppText, Notice, TextButton } from '../../ui';

const temporaryReasons: Draft['formOrigin'][] = ['timeout', 'modelUnavailable', 'invalidReply'];

/** Says where the form's values came from, or why its photos were refused. */
export function ReviewNotice({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { resumeExtraction, repeatExtraction } = useDraftActions(draft);
  const { formOrigin } = draft;
  const failure = getBlockingFailure(draft);

  if (failure) {
    return (
      <Notice
        icon="alert-circle"
        color="warning"
        title={t(`contribute.failures.${failure}.title`)}
        message={t(`contribute.failures.${failure}.message`)}
      />
    );
  }
  if (formOrigin === 'extracted') {
    return <AppText variant="secondary">{t('contribute.review.extracted')}</AppText>;
  }
  if (formOrigin === 'manual') {
    return (
      <View>
        <AppText variant="secondary">{t('contribute.review.manual')}</AppText>
        <TextButton
          label={t('contribute.review.resumeExtraction')}
          onPress={resumeExtraction}
          style={styles.action}
        />
      </View>
    );
  }
  return (
    <Notice icon="create-outline" color="warning" message={t('contribute.review.notExtracted')}>
      {temporaryReasons.includes(formOrigin) && (
        <TextButton
          label={t('contribute.review.repeatExtraction')}
          onPress={repeatExtraction}
          style={styles.action}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginBottom: -10 } });
