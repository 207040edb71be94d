import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { AppText, Touchable } from '../ui';

interface Props {
  isDisabled: boolean;
  onRestore: () => void;
}

/** The row is pinned, so its text scales only as far as leaves room for the rest of the Paywall. */
const maxFontScale = 1.3;

export function LegalRow({ isDisabled, onRestore }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const links = [
    { label: t('paywall.restore'), onPress: onRestore, canWrap: true },
    { label: t('paywall.terms'), onPress: () => navigation.navigate('Legal', { document: 'terms' }) },
    { label: t('paywall.privacy'), onPress: () => navigation.navigate('Legal', { document: 'privacy' }) },
  ];

  return (
    <View style={styles.container}>
      <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale} isCentered>
        {t('paywall.renewalTerms')}
      </AppText>
      <View style={styles.links}>
        {links.map(({ label, onPress, canWrap }) => (
          <Touchable
            key={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.link, canWrap && styles.wrappingLink]}
          >
            <AppText
              variant="secondary"
              maxFontSizeMultiplier={maxFontScale}
              isCentered
              style={styles.linkLabel}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 2, marginBottom: -10, marginHorizontal: -10 },
  links: { flexDirection: 'row', justifyContent: 'center', gap: 16 },
  link: { justifyContent: 'center' },
  wrappingLink: { flexShrink: 1 },
  linkLabel: { textDecorationLine: 'underline' },
});
