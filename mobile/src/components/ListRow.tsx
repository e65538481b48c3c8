import { mdiChevronRight, mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { type ColorName, SPACING } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: string;
  iconColor?: ColorName;
  isDestructive?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'secondary',
  isDestructive,
  children,
}: ListRowProps) {
  return (
    <Row gap={12} style={styles.row}>
      {icon && <Icon path={icon} color={isDestructive ? 'danger' : iconColor} />}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

interface ActionRowProps extends ListRowProps {
  onPress: () => void;
}

/** A pressable row. */
export function ActionRow({ onPress, ...rowProps }: ActionRowProps) {
  return (
    <Touchable onPress={onPress}>
      <ListRow {...rowProps} />
    </Touchable>
  );
}

/** A pressable row with a chevron, for an `onPress` that opens a screen or a sheet. */
export function LinkRow({ children, ...rowProps }: ActionRowProps) {
  const hasChevron = !useIsNarrowScreen() || !children;
  return (
    <ActionRow {...rowProps}>
      {children}
      {hasChevron && <Icon path={mdiChevronRight} size={20} color="textMuted" />}
    </ActionRow>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  children,
  ...rowProps
}: ActionRowProps & { isSelected: boolean }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow {...rowProps}>
        {children}
        <Icon
          path={isSelected ? mdiRadioboxMarked : mdiRadioboxBlank}
          color={isSelected ? 'secondary' : 'textMuted'}
        />
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends ListRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, children, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow {...rowProps}>
      {children}
      <Switch
        accessibilityLabel={rowProps.title}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.inactiveTrack, true: colors.primary }}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
