import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type Action } from '../../components/Button';
import { Row } from '../../components/Layout';

interface PagerFooterProps {
  index: number;
  count: number;
  onChangeIndex: (index: number) => void;
  /** Replaces Next on the last page. */
  finalAction: Action;
}

export function PagerFooter({
  index,
  count,
  onChangeIndex,
  finalAction,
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
        style={styles.button}
      />
      <Button {...(index < count - 1 ? nextAction : finalAction)} style={styles.button} />
    </Row>
  );
}

// The buttons share the row equally, and stack when large text makes one wider than half of it.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '48.5%' } });
