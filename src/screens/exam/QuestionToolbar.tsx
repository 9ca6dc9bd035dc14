import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { Language } from '../../domain/profile';

interface QuestionToolbarProps extends PropsWithChildren {
  questionIndex: number;
  questionCount: number;
  language: Language;
  onChangeLanguage: (language: Language) => void;
  /** Makes the position a button. */
  onOpenGrid?: () => void;
}

/** The position in the set, the switch to the other language, and an optional `IconButton` child. */
export function QuestionToolbar({
  questionIndex,
  questionCount,
  language,
  onChangeLanguage,
  onOpenGrid,
  children,
}: QuestionToolbarProps): ReactElement {
  const { t } = useTranslation();
  const position = { part: questionIndex + 1, total: questionCount };
  const positionLabel = t('exam.fraction', position);
  const otherLanguage = language === 'en' ? 'es' : 'en';
  return (
    <Row wrap gap="md" style={styles.toolbar}>
      {onOpenGrid ? (
        <Button
          variant="text"
          icon="grid-outline"
          label={positionLabel}
          accessibilityLabel={`${positionLabel}, ${t('exam.mock.grid.open')}`}
          onPress={onOpenGrid}
        />
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          {positionLabel}
        </Text>
      )}
      <Column fill style={styles.bar}>
        <ProgressBar
          progress={position.part / position.total}
          accessibilityLabel={t('exam.question.position', position)}
        />
      </Column>
      <Row gap="none">
        <Button
          variant="text"
          icon="language-outline"
          label={t(`exam.question.languageNames.${otherLanguage}`)}
          accessibilityLabel={t(`exam.question.switchLanguage.${otherLanguage}`)}
          onPress={() => onChangeLanguage(otherLanguage)}
        />
        {children && <Column style={styles.iconButton}>{children}</Column>}
      </Row>
    </Row>
  );
}

// The negative margins offset touch targets that are larger than their content.
const styles = StyleSheet.create({
  toolbar: { rowGap: 0, marginTop: -spacing.md, marginBottom: -spacing.sm },
  bar: { minWidth: spacing.xxl },
  iconButton: { marginRight: -spacing.sm },
});
