import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { previewQuestions, questionBank } from '../../content/questionBank';
import { useServices } from '../../context/ServicesContext';
import type { StudyState } from '../../domain/exam/practiceSet';
import type { GradedAnswer } from '../../domain/exam/score';
import { insertAttempts, readStatistics } from '../../services/database/attempts';
import { useEntitlements } from '../billing/useEntitlements';
import { useToday } from '../useClock';
import { useProfile } from '../useProfile';
import { examQueryKeys } from './examQueryKeys';

export function useStudyState(): UseQueryResult<StudyState> {
  const { database } = useServices();
  const { examDate } = useProfile();
  const today = useToday();
  const questions = useEntitlements().examUnlock ? questionBank : previewQuestions;
  return useQuery({
    queryKey: examQueryKeys.statistics,
    queryFn: () => readStatistics(database),
    select: (statistics) => ({ questions, statistics, examDate, today }),
  });
}

export function useSavePracticeAnswer(): UseMutationResult<void, Error, GradedAnswer> {
  const { database, generateId } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer) =>
      insertAttempts(
        database,
        { answers: [answer], sessionId: null, attemptedAt: new Date().toISOString() },
        generateId,
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: examQueryKeys.statistics }),
  });
}
