/** By product id, which is the same in App Store Connect and the Play Console. In the order shown. */
const PLAN_NAMES: Record<string, string> = { pro_year: 'Pro yearly', pro_month: 'Pro monthly' };

export const PLAN_IDS = Object.keys(PLAN_NAMES);

/** A product that a later version of the app sold is still a paid plan. */
export function getPlanName(planId: string | undefined): string {
  return planId === undefined ? 'Free' : (PLAN_NAMES[planId] ?? 'Pro');
}
