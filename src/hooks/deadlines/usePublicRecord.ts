import { listSuggestions, type Suggestion } from '../../domain/deadlines/suggestions';
import { useSavedResults } from '../monitor/useSavedResults';
import { useToday } from '../useClock';
import { useDeadlines, useHandledSuggestionKeys } from './useDeadlines';

export function useSuggestions(): Suggestion[] {
  const today = useToday();
  const results = useSavedResults().data;
  const deadlines = useDeadlines().data;
  const handledKeys = useHandledSuggestionKeys().data;
  if (!results || !deadlines || !handledKeys) return [];

  const vehicle = results.vehicle?.vehicle;
  const isMedallion = vehicle?.vehicleClass === 'yellowCab';
  const recordDates = {
    licenseExpiration: results.driver?.driver?.expirationDate,
    vehicleExpiration: isMedallion ? null : vehicle?.expirationDate,
    medallionExpiration: isMedallion ? vehicle.expirationDate : null,
    permitExpiration: vehicle?.permit?.expirationDate,
    applicationDeadline: results.application?.deadlineDate,
  };
  return listSuggestions({ recordDates, deadlines, handledKeys, today });
}

/** False for an unknown vehicle, which then gets the shorter inspection interval. */
export function useIsGreenCab(): boolean {
  return useSavedResults().data?.vehicle?.vehicle?.vehicleClass === 'greenCab';
}
