import { getPlanState, type PlanState } from '../domain/training/getPlanState';
import { useProfile, useRecords } from './useRecords';
import { useToday } from './useToday';

export function usePlanState(): PlanState {
  const profile = useProfile();
  const races = useRecords(state => state.races);
  const trainingPlans = useRecords(state => state.trainingPlans);
  return getPlanState({ profile, races, trainingPlans }, useToday());
}
