import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { MOCK_DURATION_MS, type MockSession } from '../../domain/exam/mockSession';
import { updateElapsedTime } from '../../services/database/mockSessions';
import { examQueryKeys } from './examQueryKeys';
import { useIsScreenActive } from './useIsScreenActive';

const CHECKPOINT_INTERVAL_MS = 5000;

/**
 * Counts the time of a session on the monotonic clock while the screen is active. It returns a
 * getter for the elapsed milliseconds and holds no state, so the passing time renders nothing.
 */
export function useMockTimer({ id, elapsedMs }: MockSession, onTimeUp: () => void): () => number {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const isActive = useIsScreenActive();
  const accumulatedMsRef = useRef(elapsedMs);
  const resumedAtRef = useRef<number | null>(null);
  const handleTimeUp = useEffectEvent(onTimeUp);

  const getElapsedMs = useCallback(() => {
    const runningMs = resumedAtRef.current === null ? 0 : performance.now() - resumedAtRef.current;
    return Math.min(Math.round(accumulatedMsRef.current + runningMs), MOCK_DURATION_MS);
  }, []);

  useEffect(() => {
    if (!isActive) return;
    // After a failure the next checkpoint retries, and saving an answer reports the error.
    const saveCheckpoint = (): void =>
      void updateElapsedTime(database, id, getElapsedMs()).catch(() => undefined);
    resumedAtRef.current = performance.now();
    const checkpointInterval = setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
    const timeout = setTimeout(() => handleTimeUp(), MOCK_DURATION_MS - accumulatedMsRef.current);
    return () => {
      clearInterval(checkpointInterval);
      clearTimeout(timeout);
      accumulatedMsRef.current = getElapsedMs();
      resumedAtRef.current = null;
      saveCheckpoint();
      void queryClient.invalidateQueries({ queryKey: examQueryKeys.unfinishedMock });
    };
  }, [database, getElapsedMs, id, isActive, queryClient]);

  return getElapsedMs;
}
