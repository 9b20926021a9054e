import { useExternalLink } from '../../hooks/useExternalLink';
import { usePalette } from '../../theme/usePalette';
import { Callout } from '../common/Callout';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface Props {
  links: { title: string; detail: string; url: string }[];
}

export function LinkList({ links }: Props) {
  const palette = usePalette();
  const { openUrl, errorMessage } = useExternalLink();
  return (
    <>
      <ListGroup>
        {links.map(({ title, detail, url }) => (
          <ListRow
            key={url}
            title={title}
            detail={detail}
            trailing={
              <Icon name="open-in-new" color={palette.quietText} size={18} />
            }
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
      {errorMessage !== null && <Callout announced message={errorMessage} />}
    </>
  );
}
