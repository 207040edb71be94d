import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii } from '../../../theme';
import { AppText, Button, Icon, Sheet, TextButton } from '../../ui';

interface Props {
  isOpen: boolean;
  onAccept: () => void;
  onClose: () => void;
}

const statements = [
  { key: 'ai', icon: 'sparkles' },
  { key: 'public', icon: 'people' },
  { key: 'privacy', icon: 'shield-checkmark' },
] as const;

export function ConsentSheet({ isOpen, onAccept, onClose }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('contribute.consent.accept')} onPress={onAccept} />
      <TextButton label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen={isOpen} title={t('contribute.consent.title')} onClose={onClose} footer={footer}>
      {statements.map(({ key, icon }) => (
        <View key={key} style={styles.statement}>
          <View style={styles.icon}>
            <Icon name={icon} color="selected" />
          </View>
          <AppText style={styles.text}>{t(`contribute.consent.${key}`)}</AppText>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = defineStyles((colors) => ({
  statement: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  icon: { padding: 10, borderRadius: radii.round, backgroundColor: colors.surfaceRaised },
  text: { flex: 1 },
}));
