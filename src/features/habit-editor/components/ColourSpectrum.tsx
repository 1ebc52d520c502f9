import { colord } from 'colord';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { useContentWidth } from '../../../shared/components/Screen';
import { SWATCHES } from '../../../theme/tokens';
import { ChoiceGrid, getColumnCount } from './ChoiceGrid';
import { SwatchCheck } from './SwatchCheck';

interface ColourSpectrumProps {
  colour: string;
  onChange(colour: string): void;
}

const HUE_NAMES = ['red', 'orange', 'yellow', 'green', 'teal', 'blue', 'violet', 'pink'] as const;

const SHADES = [
  { name: 'pastel', saturation: 72, lightness: 72 },
  { name: 'muted', saturation: 34, lightness: 54 },
  { name: 'deep', saturation: 72, lightness: 40 },
  { name: 'dark', saturation: 52, lightness: 28 },
] as const;

/** Returns `count` hue names, spread evenly over the spectrum. */
function pickHueNames(count: number) {
  const indexes = range(count).map((column) => Math.floor((column * HUE_NAMES.length) / count));
  return HUE_NAMES.filter((_, index) => indexes.includes(index));
}

/** A column for each hue and a row for each shade. */
export function ColourSpectrum({ colour, onChange }: ColourSpectrumProps): ReactElement {
  const { t } = useLocalization();
  const columnCount = getColumnCount(useContentWidth());

  const choices = SHADES.flatMap(({ name, saturation, lightness }) =>
    pickHueNames(columnCount).map((hueName) => {
      const shade = colord({ h: colord(SWATCHES[hueName]).hue(), s: saturation, l: lightness });
      const hex = shade.toHex().toUpperCase();
      const isSelected = hex === colour.toUpperCase();
      return {
        label: t(`editor.colour.shades.${name}`, { hue: t(`editor.colours.${hueName}`) }),
        isSelected,
        content: isSelected && <SwatchCheck colour={hex} />,
        style: { backgroundColor: hex },
        onPress: () => onChange(hex),
      };
    }),
  );
  return (
    <ChoiceGrid label={t('editor.colour.spectrum')} choices={choices} columnCount={columnCount} />
  );
}
