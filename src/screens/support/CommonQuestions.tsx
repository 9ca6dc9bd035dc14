import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';

function QuestionRow({ question, answer }: { question: string; answer: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row justify="space-between" style={styles.question}>
          <Text variant="bodyStrong">{question}</Text>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="onSurfaceVariant"
          />
        </Row>
      </Touchable>
      {isExpanded && (
        <Text color="onSurfaceVariant" style={styles.answer}>
          {answer}
        </Text>
      )}
    </Column>
  );
}

export function CommonQuestions(): ReactElement {
  const { t } = useTranslation();
  const questions = t('support.commonQuestions', { returnObjects: true });
  return (
    <Column gap="md" style={styles.section}>
      <Text role="heading" variant="section">
        {t('support.commonQuestionsTitle')}
      </Text>
      <ListGroup>
        {Object.entries(questions).map(([name, entry]) => (
          <QuestionRow key={name} {...entry} />
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
  question: { paddingVertical: spacing.md },
  answer: { paddingBottom: spacing.md },
});
