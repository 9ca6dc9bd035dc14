import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { Language } from '../../domain/profile';

interface QuestionToolbarProps {
  questionIndex: number;
  questionCount: number;
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

/** The position in the set, and the switch to the other language. */
export function QuestionToolbar({
  questionIndex,
  questionCount,
  language,
  onChangeLanguage,
}: QuestionToolbarProps): ReactElement {
  const { t } = useTranslation();
  const position = { part: questionIndex + 1, total: questionCount };
  const otherLanguage = language === 'en' ? 'es' : 'en';
  return (
    <Row wrap gap="md" style={styles.toolbar}>
      <Column fill style={styles.bar}>
        <ProgressBar
          progress={position.part / position.total}
          accessibilityLabel={t('exam.question.position', position)}
        />
      </Column>
      <Text variant="caption" color="onSurfaceVariant">
        {t('exam.fraction', position)}
      </Text>
      <Button
        variant="text"
        icon="language-outline"
        label={t(`exam.question.languageNames.${otherLanguage}`)}
        accessibilityLabel={t(`exam.question.switchLanguage.${otherLanguage}`)}
        onPress={() => onChangeLanguage(otherLanguage)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ toolbar: { rowGap: 0 }, bar: { minWidth: 80 } });
