import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  exit?: 'back' | 'close';
  /** Defaults to going back. */
  onExit?: () => void;
  /** A header button at the end of the bar. */
  action?: ReactNode;
}

export function NavigationBar({ title, exit = 'back', onExit, action }: NavigationBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" justify="space-between" style={styles.bar}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        onPress={onExit ?? (() => navigation.goBack())}
      />
      {title !== undefined && (
        <Text role="heading" variant="headline" align="center" numberOfLines={1} fill>
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  action: { minWidth: sizes.touchTarget },
});
