import { SWATCHES } from '../../../theme/tokens';

/** HabitKit stores Tailwind colour names. The swatches cover most, and these are the rest. */
const COLOURS_BY_NAME = new Map<string, string>(
  Object.entries({
    ...SWATCHES,
    purple: '#A855F7',
    rose: '#F43F5E',
    gray: '#6B7280',
    zinc: '#71717A',
    neutral: '#737373',
    stone: '#78716C',
  }),
);

/** For habits without a colour. Neighbours in a list differ clearly. */
const DEFAULT_COLOURS = ['sky', 'violet', 'amber', 'emerald', 'pink', 'indigo', 'orange'] as const;

/** Returns `#RRGGBB` for the source's hex colour or colour name, or else a default by `index`. */
export function resolveColour(colour: string | null, index: number): string {
  if (colour !== null && /^#[0-9a-f]{6}$/i.test(colour)) return colour;
  const defaultName = DEFAULT_COLOURS[index % DEFAULT_COLOURS.length] ?? 'sky';
  return COLOURS_BY_NAME.get(colour?.toLowerCase() ?? '') ?? SWATCHES[defaultName];
}
