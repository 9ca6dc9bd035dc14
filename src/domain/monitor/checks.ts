import type { ApiSchemas } from '../apiSchemas';

export type CheckRequest = ApiSchemas['TargetUpdate']['checks'][number];
export type CheckResult = ApiSchemas['LatestChecks']['results'][number];
export type CheckKind = CheckResult['kind'];
export type CheckFlag = ApiSchemas['CheckFlag'];

export type DriverResult = ApiSchemas['DriverCheckResult'];
export type VehicleResult = ApiSchemas['VehicleCheckResult'];
export type TicketsResult = ApiSchemas['TicketsCheckResult'];
export type ApplicationResult = ApiSchemas['ApplicationCheckResult'];
export type Ticket = ApiSchemas['Ticket'];

/** The latest result for each of a profile's query keys. An unchecked kind is absent. */
export type SavedResults = { [Result in CheckResult as Result['kind']]?: Result };
