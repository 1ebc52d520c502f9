import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../src/shared/components/Chip';
import { Section } from '../../src/shared/components/Section';
import { SPACING } from '../../src/theme/tokens';
import type { DevEnvironment } from '../createDevEnvironment';

export interface DevSectionProps {
  environment: DevEnvironment;
}

interface ChipGroupProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function ChipGroup({ children, ...section }: ChipGroupProps): ReactElement {
  return (
    <Section {...section}>
      <View style={styles.chips}>{children}</View>
    </Section>
  );
}

interface OptionGroupProps<Option extends string> extends Omit<ChipGroupProps, 'children'> {
  options: readonly Option[];
  selected: Option | null;
  onSelect(option: Option): void;
}

export function OptionGroup<Option extends string>(props: OptionGroupProps<Option>): ReactElement {
  const { options, selected, onSelect, ...section } = props;
  return (
    <ChipGroup {...section}>
      {options.map((option) => (
        <Chip
          key={option}
          label={option}
          isSelected={option === selected}
          onPress={() => onSelect(option)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
