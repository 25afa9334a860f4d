import { z } from 'zod';

/** What achievements measure. There is no speed here, so that none can reward it. */
export const riderMetricsSchema = z.object({
  rideCount: z.int(),
  distanceM: z.number(),
  movingTimeS: z.number(),
  longestRideM: z.number(),
  elevGainM: z.number(),
  largestElevGainM: z.number(),
  /** The most consecutive weeks, Monday to Sunday, that each had a ride. */
  longestStreakWeeks: z.int(),
  earlyStartCount: z.int(),
  groupRideCount: z.int(),
});
export type RiderMetrics = z.infer<typeof riderMetricsSchema>;

export const ACHIEVEMENT_CATEGORIES = ['distance', 'climbing', 'regularity', 'together'] as const;
type AchievementCategory = (typeof ACHIEVEMENT_CATEGORIES)[number];

interface AchievementDefinition {
  category: AchievementCategory;
  metric: keyof RiderMetrics;
  target: number;
}

/** The codes are stored. A new achievement is a row here, with a name and an icon in the app. */
const DEFINITIONS = {
  first_ride: { category: 'distance', metric: 'rideCount', target: 1 },
  long_ride: { category: 'distance', metric: 'longestRideM', target: 150_000 },
  distance_100: { category: 'distance', metric: 'distanceM', target: 100_000 },
  distance_1000: { category: 'distance', metric: 'distanceM', target: 1_000_000 },
  distance_5000: { category: 'distance', metric: 'distanceM', target: 5_000_000 },
  climber: { category: 'climbing', metric: 'largestElevGainM', target: 500 },
  kinabalu: { category: 'climbing', metric: 'elevGainM', target: 4095 },
  everest: { category: 'climbing', metric: 'elevGainM', target: 8849 },
  early_start: { category: 'regularity', metric: 'earlyStartCount', target: 1 },
  weeks_4: { category: 'regularity', metric: 'longestStreakWeeks', target: 4 },
  rides_50: { category: 'regularity', metric: 'rideCount', target: 50 },
  first_group_ride: { category: 'together', metric: 'groupRideCount', target: 1 },
  group_rides_5: { category: 'together', metric: 'groupRideCount', target: 5 },
  group_rides_25: { category: 'together', metric: 'groupRideCount', target: 25 },
} satisfies Record<string, AchievementDefinition>;

export type AchievementCode = keyof typeof DEFINITIONS;
export const achievementCodeSchema = z.enum(Object.keys(DEFINITIONS) as AchievementCode[]);

export interface Achievement extends AchievementDefinition {
  code: AchievementCode;
  /** The value of `metric`. */
  progress: number;
  isEarned: boolean;
  earnedAt: string | null;
}

/** An achievement in `awards` stays earned when its rides are deleted. */
export function evaluateAchievements(
  metrics: RiderMetrics,
  awards: readonly { code: AchievementCode; earnedAt: string }[],
): Achievement[] {
  return achievementCodeSchema.options.map((code) => {
    const definition = DEFINITIONS[code];
    const progress = metrics[definition.metric];
    const earnedAt = awards.find((award) => award.code === code)?.earnedAt ?? null;
    const isEarned = earnedAt !== null || progress >= definition.target;
    return { ...definition, code, progress, isEarned, earnedAt };
  });
}
