import { type ReactElement, useMemo } from 'react';

import { DAYS_PER_WEEK } from '../../domain/calendar';
import { Square } from '../../domain/squares';
import { SWATCHES } from '../../theme/tokens';
import { YearGrid } from './YearGrid';

interface GridIllustrationProps {
  columnCount: number;
  width: number;
}

/** Square states, repeated to fill the picture. Its length shares no factor with 7. */
const PATTERN = '4434412443454432444134424434144324443';
const DAYS_LEFT_IN_WEEK = 3;

/** A decorative grid for screens that have no history to show. */
export function GridIllustration({ columnCount, width }: GridIllustrationProps): ReactElement {
  const grid = useMemo(() => {
    const lastDay = columnCount * DAYS_PER_WEEK - 1 - DAYS_LEFT_IN_WEEK;
    const states = Uint8Array.from({ length: lastDay + 1 }, (_, day) =>
      day === lastDay ? Square.Level2 : Number(PATTERN[(day * 3) % PATTERN.length]),
    );
    return {
      range: { originDay: 0, firstDay: 0, lastDay, columnCount },
      squares: { states, rescuedDays: [] },
      outlinedDay: lastDay,
    };
  }, [columnCount]);
  return <YearGrid {...grid} colour={SWATCHES.green} width={width} />;
}
