import type { Tone } from '../../theme/palette';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface Props {
  facts: { icon: IconName; text: string }[];
  tone?: Tone;
}

export function FactList({ facts, tone }: Props) {
  return (
    <ListGroup>
      {facts.map(({ icon, text }) => (
        <ListRow
          key={text}
          leading={<IconTile icon={icon} tone={tone} />}
          title={<Text>{text}</Text>}
        />
      ))}
    </ListGroup>
  );
}
