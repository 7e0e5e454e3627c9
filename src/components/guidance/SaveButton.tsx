import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaveableItem } from '../../../models/member';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useMemberCollection } from '../../hooks/useMemberCollection';
import { setSaved } from '../../store/memberThunks';
import { Button } from '../ui/Button';

export function SaveButton({
  item,
  isMainAction = true,
}: {
  item: SaveableItem;
  isMainAction?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const runAsMember = useMemberAction('save');
  const isSaved = useMemberCollection('savedItems').items.some(
    ({ itemType, itemId }) => itemType === item.itemType && itemId === item.itemId,
  );
  return (
    <Button
      label={t(isSaved ? 'saved.saved' : 'saved.save')}
      icon={isSaved ? 'bookmark' : 'bookmark-border'}
      variant={isMainAction && !isSaved ? 'primary' : 'tonal'}
      isGrowing={isMainAction}
      onPress={() => runAsMember(setSaved(item, !isSaved))}
    />
  );
}
