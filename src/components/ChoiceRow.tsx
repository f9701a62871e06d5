import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'label' | 'hint' | 'icon' | 'locked'> {
  selected: boolean;
  onPress(): void;
}

export const ChoiceRow = ({ selected, ...row }: Props): ReactElement => (
  <Row
    {...row}
    role="radio"
    aria-checked={selected}
    end={
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        tone={selected ? 'accentText' : 'outline'}
      />
    }
  />
);
