import type {ReportPeriod} from '../../../services/generated/models';
import {getKuwaitParts, shiftDay} from '../../../utils/kuwaitTime';

export const PERIOD_PRESETS = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getMonthToDate(lastDay: string) {
  return {firstDay: shiftDay(lastDay, 1 - getKuwaitParts(lastDay).day), lastDay};
}

export function getPresetPeriod(preset: PeriodPreset, today: string): ReportPeriod {
  switch (preset) {
    case 'today':
      return {firstDay: today, lastDay: today};
    case 'last7Days':
      return {firstDay: shiftDay(today, -6), lastDay: today};
    case 'last30Days':
      return {firstDay: shiftDay(today, -29), lastDay: today};
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(shiftDay(today, -getKuwaitParts(today).day));
  }
}

/** Sets `boundary` of `period` to `day`. If that reverses the period, it becomes that one day. */
export function setPeriodBoundary(
  period: ReportPeriod,
  boundary: keyof ReportPeriod,
  day: string,
): ReportPeriod {
  const newPeriod = {...period, [boundary]: day};
  return newPeriod.firstDay <= newPeriod.lastDay ? newPeriod : {firstDay: day, lastDay: day};
}
