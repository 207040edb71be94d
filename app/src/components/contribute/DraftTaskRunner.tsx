import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftTask } from '../../hooks/useDraftTask';
import type { Draft } from '../../storage/drafts';
import { useSnackbar } from '../ui';

/** Runs the tasks of one draft and announces its publication. */
export function DraftTaskRunner({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { stage, hasPendingCorrection } = draft;
  useDraftTask(draft);

  useEffect(() => {
    if (stage !== 'published') return;
    showSnackbar({
      message: hasPendingCorrection ? t('contribute.publishedWithCorrection') : t('contribute.published'),
    });
  }, [stage, hasPendingCorrection, showSnackbar, t]);

  return null;
}
