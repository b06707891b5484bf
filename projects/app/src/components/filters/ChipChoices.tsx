import { toggled } from '../../lib/filterPrefs';
import { Chip, ChipGroup } from '../ui/Chip';

interface Props<T> {
  options: readonly T[];
  chosen: T[];
  nameOf: (option: T) => string;
  onChange: (chosen: T[]) => void;
}

/** Chips of which any number can be chosen. */
export function ChipChoices<T extends string>({ options, chosen, nameOf, onChange }: Props<T>) {
  return (
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option}
          label={nameOf(option)}
          selected={chosen.includes(option)}
          onPress={() => onChange(toggled(chosen, option))}
        />
      ))}
    </ChipGroup>
  );
}
