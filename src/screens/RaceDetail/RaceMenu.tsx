import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { Race } from '../../domain/schemas/race';
import { getRaceName } from '../../locales/labels';
import type { RaceDeletion } from './useDeleteRace';

interface RaceMenuProps {
  race: Race;
  /** A locked race can only be deleted: every other action would show its times. */
  isLocked: boolean;
  deletion: RaceDeletion;
}

export function RaceMenu({ race, isLocked, deletion }: RaceMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const raceId = race.id;
  const name = getRaceName(race);

  const unlockedItems: MenuItem[] = compact([
    {
      title: t('raceDetail.menu.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('LogRace', { raceId }),
    },
    {
      title: t('raceDetail.menu.paste'),
      subtitle: race.source === 'live' ? t('raceDetail.menu.pasteHint') : undefined,
      icon: ClipboardPaste,
      onPress: () => navigation.navigate('LogRace', { raceId, shouldPaste: true }),
    },
    race.segments.length > 0 && {
      title: t('raceDetail.menu.fixSplits'),
      icon: SlidersHorizontal,
      onPress: () => navigation.navigate('FixSplits', { raceId }),
    },
    {
      title: t('raceDetail.menu.share'),
      icon: Share,
      onPress: () => navigation.navigate('ShareRace', { raceId }),
    },
  ]);
  const deleteItem: MenuItem = {
    title: t('raceDetail.menu.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => deletion.setConfirmationOpen(true),
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('raceDetail.menu.open')}
        onPress={() => setMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title={name}
        items={isLocked ? [deleteItem] : [...unlockedItems, deleteItem]}
        onClose={() => setMenuOpen(false)}
      />
      <ConfirmSheet
        isOpen={deletion.isConfirmationOpen}
        title={t('raceDetail.delete.title')}
        message={t('raceDetail.delete.message', { name })}
        confirmLabel={t('common.delete')}
        isDestructive
        isConfirming={deletion.isRunning}
        error={deletion.hasFailed ? t('raceDetail.delete.failed') : undefined}
        onConfirm={deletion.run}
        onClose={() => deletion.setConfirmationOpen(false)}
      />
    </>
  );
}
