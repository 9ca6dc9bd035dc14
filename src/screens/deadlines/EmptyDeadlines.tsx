import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { deadlineTypes } from '../../domain/deadlines/deadline';
import { deadlineIcons } from './deadlineIcons';
import { SuggestionCard } from './SuggestionCard';

/** The empty state. It lists the dates that TLC requires, and each one opens the form. */
export function EmptyDeadlines(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="md">
      <HeroCard>
        <Column gap="xs">
          <Text role="heading" variant="heading" color="onHero">
            {t('deadlines.empty.title')}
          </Text>
          <Text color="onHero">{t('deadlines.empty.message')}</Text>
        </Column>
      </HeroCard>
      <SuggestionCard />
      <SectionTitle>{t('deadlines.empty.typesTitle')}</SectionTitle>
      <ListGroup>
        {deadlineTypes
          .filter((type) => type !== 'other')
          .map((type) => (
            <ListRow
              key={type}
              icon={deadlineIcons[type]}
              title={t(`deadlines.types.${type}.title`)}
              description={t(`deadlines.types.${type}.cycle`)}
              onPress={() => navigation.navigate('DeadlineForm', { type })}
            />
          ))}
      </ListGroup>
    </Column>
  );
}
