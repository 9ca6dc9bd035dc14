import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type Action } from '../../components/Button';
import { Row } from '../../components/Layout';

/** The footer of a practice summary or a mock exam result: Done, beside the main `action`. */
export function ScoreFooter({ action }: { action?: Action }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap>
      <Button
        variant={action ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={() => navigation.goBack()}
        style={styles.doneButton}
      />
      {action && <Button {...action} style={styles.actionButton} />}
    </Row>
  );
}

const styles = StyleSheet.create({ doneButton: { flexGrow: 1 }, actionButton: { flexGrow: 3 } });
