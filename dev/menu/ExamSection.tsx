import shuffle from 'lodash/shuffle';
import type { ReactElement } from 'react';

import { questionBank } from '../../src/content/questionBank';
import { drawMockQuestions } from '../../src/domain/exam/mockDraw';
import { MOCK_DURATION_MS } from '../../src/domain/exam/mockSession';
import { deviceServices } from '../devEnvironment';
import { seedMockHistory, seedMockSession } from '../sampleExamProgress';
import { useDevMenu } from './DevMenuContext';
import { DevAction, DevSection } from './DevSection';

export function ExamSection(): ReactElement {
  const { restartApp } = useDevMenu();
  return (
    <DevSection title="Exam">
      <DevAction
        title="Add five mock results"
        onRun={() => seedMockHistory(deviceServices).then(restartApp)}
      />
      <DevAction
        title="Add a mock with one minute left"
        onRun={() =>
          seedMockSession(deviceServices, drawMockQuestions(questionBank, new Map(), shuffle), {
            elapsedMs: MOCK_DURATION_MS - 60_000,
          }).then(restartApp)
        }
      />
    </DevSection>
  );
}
