import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

interface Props<Value> {
  title: string;
  options: { value: Value; label: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Rows after the options. */
  children?: ReactNode;
}

/** Picks one of `options` and closes. */
export function OptionSheet<Value>({ title, options, value, onChange, onClose, children }: Props<Value>): ReactNode {
  function selectOption(option: Value): void {
    onClose();
    onChange(option);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map((option) => (
          <SheetRow
            key={String(option.value)}
            label={option.label}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => selectOption(option.value)}
          />
        ))}
        {children}
      </View>
    </Sheet>
  );
}
