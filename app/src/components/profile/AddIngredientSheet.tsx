import { maxAvoidedIngredientLength } from '@pilas/core/alerts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdditiveNote } from '../../hooks/useAdditiveNote';
import { parseAvoidedIngredient } from '../../services/avoidedIngredients';
import { Button, Sheet, TextField } from '../ui';

interface Props {
  isOpen: boolean;
  existingTerms: string[];
  onAdd: (term: string) => void;
  onClose: () => void;
}

/** A sheet keeps the field above the keyboard. Closing it keeps the typed text. */
export function AddIngredientSheet({ isOpen, existingTerms, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const [error, setError] = useState<string>();
  const additiveNote = useAdditiveNote(input);

  function changeInput(text: string) {
    setInput(text);
    setError(undefined);
  }

  function submitInput() {
    const result = parseAvoidedIngredient(input, existingTerms);
    if (result.status !== 'valid') {
      setError(
        t(`profile.avoided.errors.${result.status}`, { ...result, maxLength: maxAvoidedIngredientLength }),
      );
      return;
    }
    onAdd(result.term);
    changeInput('');
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('profile.avoided.sheetTitle')}
      onClose={onClose}
      footer={<Button label={t('profile.avoided.submit')} onPress={submitInput} />}
    >
      <TextField
        label={t('profile.avoided.label')}
        placeholder={t('profile.avoided.placeholder')}
        hint={additiveNote ?? t('profile.avoided.hint')}
        error={error}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={submitInput}
        submitBehavior="submit"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
