import { maxAvoidedIngredientCount } from '@pilas/core/alerts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthProfile } from '../../hooks/useHealthProfile';
import { Section } from '../settings/Section';
import { AppText, Button } from '../ui';
import { AddIngredientSheet } from './AddIngredientSheet';
import { AvoidedIngredientRow } from './AvoidedIngredientRow';

export function AvoidedIngredients() {
  const { t } = useTranslation();
  const { profile, setProfileEntry } = useHealthProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const terms = profile.avoidedIngredients;

  return (
    <Section
      title={t('profile.groups.avoidedIngredients.title')}
      description={t('profile.groups.avoidedIngredients.description')}
    >
      {terms.map((term) => (
        <AvoidedIngredientRow
          key={term}
          term={term}
          onRemove={() => setProfileEntry('avoidedIngredients', term, false)}
        />
      ))}
      {terms.length < maxAvoidedIngredientCount ? (
        <Button
          variant="outline"
          icon="add"
          label={t('profile.avoided.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <AppText variant="secondary" isCentered>
          {t('profile.avoided.listFull', { maxCount: maxAvoidedIngredientCount })}
        </AppText>
      )}
      <AddIngredientSheet
        isOpen={isSheetOpen}
        existingTerms={terms}
        onAdd={(term) => setProfileEntry('avoidedIngredients', term, true)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
