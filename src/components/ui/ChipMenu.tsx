import { useState, type ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { Chip } from './Chip';
import { Menu } from './Menu';

interface Props<T> {
  label: string;
  title: string;
  options: readonly { value: T; label: string; tone?: Tone }[];
  value: T;
  onChange: (value: T) => void;
}

/** A chip that opens a menu of options, one of which is chosen. */
export function ChipMenu<T>({ label, title, options, value, onChange }: Props<T>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip label={label} icon="chevron-down" onPress={() => setOpen(true)} />
      <Menu
        visible={open}
        title={title}
        items={options.map((option) => ({
          label: option.label,
          icon: option.value === value ? 'radio-button-on' : 'radio-button-off',
          iconTone: option.tone ?? 'brand',
          onPress: () => onChange(option.value),
        }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
