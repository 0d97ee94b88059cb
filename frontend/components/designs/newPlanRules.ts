import {
  CEILING_HEIGHT_MM,
  DEFAULT_CEILING_HEIGHT_MM,
  isRefusal,
  isWithin,
  type Outcome,
  refuse,
  type Units,
} from '@planner/plan/model';
import { nameRule } from '@planner/plan/schema';
import { formatLength, largeUnit, parseLength } from '@planner/plan/units';
import { object, string } from 'yup';

/** Left blank, it is the default. */
export function readCeilingHeight(text: string | undefined, units: Units): Outcome<number> {
  if (!text?.trim()) return DEFAULT_CEILING_HEIGHT_MM;
  const heightMm = parseLength(text, largeUnit(units));
  if (isRefusal(heightMm) || isWithin(heightMm, CEILING_HEIGHT_MM)) return heightMm;
  const [lowest, highest] = [CEILING_HEIGHT_MM.min, CEILING_HEIGHT_MM.max].map((mm) => formatLength(mm, units));
  return refuse(`A ceiling is between ${lowest} and ${highest} high.`);
}

export const newPlanRules = object({
  name: nameRule,
  ceiling: string().test((text, { parent, createError }) => {
    const height = readCeilingHeight(text, parent.units);
    return !isRefusal(height) || createError({ message: () => height.refused });
  }),
});
