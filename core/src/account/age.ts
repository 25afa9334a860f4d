export const MIN_AGE_YEARS = 18;

/**
 * Both parameters are `YYYY-MM-DD`. They are compared as text, so no time zone applies, and a
 * 29 February birthday falls on 1 March in a common year.
 */
export function isAdult(birthDate: string, currentDate: string): boolean {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = currentDate.slice(5) < birthDate.slice(5);
  return yearDifference - (isBeforeBirthday ? 1 : 0) >= MIN_AGE_YEARS;
}
