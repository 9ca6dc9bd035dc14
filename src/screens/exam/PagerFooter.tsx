import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type Action } from '../../components/Button';
import { Row } from '../../components/Layout';
import { spacing } from '../../constants/theme';

interface PagerFooterProps extends PropsWithChildren {
  index: number;
  count: number;
  onChangeIndex: (index: number) => void;
  /** Replaces Next on the last page. */
  finalAction: Action;
}

/** Previous and Next, with `children` between them. */
export function PagerFooter({
  index,
  count,
  onChangeIndex,
  finalAction,
  children,
}: PagerFooterProps): ReactElement {
  const { t } = useTranslation();
  const nextAction = { label: t('exam.pager.next'), onPress: () => onChangeIndex(index + 1) };
  return (
    <Row wrap>
      <Button
        variant="secondary"
        label={t('exam.pager.previous')}
        disabled={index === 0}
        onPress={() => onChangeIndex(index - 1)}
        style={styles.previousButton}
      />
      {children}
      <Button {...(index < count - 1 ? nextAction : finalAction)} style={styles.nextButton} />
    </Row>
  );
}

// The buttons size to their labels, so the row wraps when large text leaves no room.
const styles = StyleSheet.create({
  previousButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  nextButton: { flexGrow: 2, paddingHorizontal: spacing.sm },
});
