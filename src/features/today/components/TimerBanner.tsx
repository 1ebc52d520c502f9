export function TimerBanner(): null {
  return null;
}
