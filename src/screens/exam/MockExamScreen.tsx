import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useOpenedMock } from '../../hooks/exam/useMockSession';
import type { ScreenProps } from '../../navigation/routes';
import { MockExamRunner } from './MockExamRunner';

export function MockExamScreen({ navigation }: ScreenProps<'MockExam'>): ReactElement {
  const { t } = useTranslation();
  const sessionQuery = useOpenedMock();
  // The runner copies its initial session, which must not be a cached one from an earlier visit.
  const session = sessionQuery.isFetchedAfterMount ? sessionQuery.data : undefined;
  if (session) return <MockExamRunner initialSession={session} navigation={navigation} />;
  return (
    <Screen kind="modal" title={t('exam.mock.title')}>
      {session === null ? (
        <StateMessage
          icon="hourglass-outline"
          title={t('exam.mock.expired.title')}
          message={t('exam.mock.expired.message')}
          action={{
            label: t('exam.mock.restart.action'),
            onPress: () => navigation.replace('MockInstructions'),
          }}
        />
      ) : (
        <QueryFallback queries={[sessionQuery]} />
      )}
    </Screen>
  );
}
