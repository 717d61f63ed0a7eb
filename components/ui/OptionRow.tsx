import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';

interface OptionRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a `ListGroup`. */
export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-button flex-row items-center gap-3 py-2"
    >
      <RowLabel label={label} description={description} />
      {isSelected && <Icon icon={Check} />}
    </Touchable>
  );
}
