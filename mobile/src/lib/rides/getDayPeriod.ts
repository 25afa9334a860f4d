/** The part of the local day in which `timeMs` falls, for a ride's default title. */
export function getDayPeriod(timeMs: number): 'morning' | 'afternoon' | 'evening' | 'night' {
  const hour = new Date(timeMs).getHours();
  if (hour < 4 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
