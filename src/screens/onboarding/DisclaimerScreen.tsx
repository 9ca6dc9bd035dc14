import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';
import { BrandScreen } from './BrandScreen';

const statements = [
  { name: 'independence', icon: 'business-outline' },
  { name: 'verification', icon: 'search-outline' },
  { name: 'ownRecords', icon: 'person-outline' },
] as const;

const linkedDocuments = ['terms', 'privacy'] as const;

/** The accept button follows the statements, so a small screen shows them before the button. */
export function DisclaimerScreen({
  navigation,
}: OnboardingScreenProps<'Disclaimer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <BrandScreen>
      <Column gap="screen" style={styles.statements}>
        <Text role="heading" variant="heading">
          {t('onboarding.disclaimer.title')}
        </Text>
        {statements.map(({ name, icon }) => (
          <Row key={name} accessible gap="md" align="flex-start">
            <IconTile icon={icon} />
            <Column fill>
              <Text variant="cardTitle">{t(`onboarding.disclaimer.${name}.title`)}</Text>
              <Text color="onSurfaceVariant">{t(`onboarding.disclaimer.${name}.body`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Text variant="caption" align="center">
        {t('onboarding.disclaimer.confirmation')}
      </Text>
      <Column gap="xs" style={styles.actions}>
        <Button
          label={t('onboarding.disclaimer.accept')}
          onPress={() =>
            navigation.navigate('Mode', { disclaimerAcceptedAt: new Date().toISOString() })
          }
        />
        <Row wrap justify="center" gap="none">
          {linkedDocuments.map((document) => (
            <Button
              key={document}
              variant="text"
              label={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('Legal', { document })}
              style={styles.link}
            />
          ))}
        </Row>
      </Column>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  statements: { flexGrow: 1, marginVertical: spacing.xs },
  // The links' touch targets already hold the bottom margin.
  actions: { marginBottom: -spacing.lg },
  link: { paddingHorizontal: spacing.md },
});
