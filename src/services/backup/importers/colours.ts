/** Shade 500 of each Tailwind colour, by the name that HabitKit stores. */
const COLOURS_BY_NAME = new Map(
  Object.entries({
    red: '#EF4444',
    orange: '#F97316',
    amber: '#F59E0B',
    yellow: '#EAB308',
    lime: '#84CC16',
    green: '#22C55E',
    emerald: '#10B981',
    teal: '#14B8A6',
    cyan: '#06B6D4',
    sky: '#0EA5E9',
    blue: '#3B82F6',
    indigo: '#6366F1',
    violet: '#8B5CF6',
    purple: '#A855F7',
    fuchsia: '#D946EF',
    pink: '#EC4899',
    rose: '#F43F5E',
    slate: '#64748B',
    gray: '#6B7280',
    zinc: '#71717A',
    neutral: '#737373',
    stone: '#78716C',
  }),
);

/** For habits without a colour. Neighbours in a list differ clearly. */
const DEFAULT_COLOUR_NAMES = ['sky', 'violet', 'amber', 'emerald', 'pink', 'indigo', 'orange'];

/** Returns `#RRGGBB` for the source's hex colour or colour name, or else a default by `index`. */
export function resolveColour(colour: string | null, index: number): string {
  if (colour !== null && /^#[0-9a-f]{6}$/i.test(colour)) return colour;
  const defaultName = DEFAULT_COLOUR_NAMES[index % DEFAULT_COLOUR_NAMES.length];
  const [hex = '#64748B'] = [colour, defaultName].flatMap(
    (name) => COLOURS_BY_NAME.get(name?.toLowerCase() ?? '') ?? [],
  );
  return hex;
}
