import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { questionBank } from '../../content/questionBank';
import type { PaidFeature } from '../../domain/billing/entitlements';
import { usePurchase } from '../../hooks/billing/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { featureIcons } from './featureIcons';
import { Offer } from './Offer';
import { PurchaseCompletion } from './PurchaseCompletion';
import { RestoreButton } from './RestoreButton';

function FeatureHero({ feature }: { feature: PaidFeature }): ReactElement {
  const { t } = useTranslation();
  const benefits = Object.values<string>(
    t(`billing.${feature}.benefits`, { returnObjects: true, questionCount: questionBank.length }),
  );
  return (
    <HeroCard>
      <Column gap="sm">
        <Text role="heading" variant="heading" color="onHero">
          {t(`billing.${feature}.name`)}
        </Text>
        {benefits.map((benefit) => (
          <Row key={benefit} align="flex-start">
            <Icon name="checkmark-circle" color="accent" />
            <Text color="onHero">{benefit}</Text>
          </Row>
        ))}
      </Column>
    </HeroCard>
  );
}

function FeatureCard({
  feature,
  children,
}: PropsWithChildren<{ feature: PaidFeature }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.featureCard}>
      <Row gap="md">
        <IconTile icon={featureIcons[feature]} />
        <Column fill>
          <Text variant="cardTitle">{t(`billing.${feature}.name`)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t(`billing.${feature}.summary`)}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const purchase = usePurchase();
  const { feature } = route.params;
  const otherFeature = feature === 'monitorPro' ? 'examUnlock' : 'monitorPro';

  return (
    <Screen title={t('billing.title')} kind="modal">
      <FeatureHero feature={feature} />
      <Offer feature={feature} variant="primary" purchase={purchase} />
      <SectionTitle>{t('billing.soldSeparately')}</SectionTitle>
      <FeatureCard feature={otherFeature}>
        <Offer feature={otherFeature} variant="secondary" purchase={purchase} />
      </FeatureCard>
      <Column justify="flex-end" style={styles.footer}>
        <Row wrap gap="none" justify="center">
          <Row style={styles.links}>
            <RestoreButton disabled={purchase.isPending} />
          </Row>
          <Row wrap gap="xl" style={styles.links}>
            {(['terms', 'privacy'] as const).map((document) => (
              <Button
                key={document}
                variant="text"
                label={t(`billing.${document}`)}
                onPress={() => navigation.navigate('Legal', { document })}
              />
            ))}
          </Row>
        </Row>
        <Footnote>{t('billing.freeFeatures')}</Footnote>
      </Column>
      <PurchaseCompletion navigation={navigation} route={route} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  featureCard: { gap: spacing.md },
  footer: { flexGrow: 1 },
  links: { rowGap: 0, maxWidth: '100%', paddingHorizontal: spacing.md },
});
