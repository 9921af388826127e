import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { styleCitations } from './CitedText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SeverityStyle {
  icon: IconName;
  fill: ColorName;
  accent: ColorName;
  isAlert: boolean;
}

const SEVERITIES = {
  info: { icon: 'information-circle', fill: 'brandTint', accent: 'brand', isAlert: false },
  success: { icon: 'checkmark-circle', fill: 'brandTint', accent: 'brand', isAlert: false },
  offline: { icon: 'cloud-offline', fill: 'offlineFill', accent: 'text', isAlert: false },
  unknown: { icon: 'help-circle', fill: 'neutralFill', accent: 'text', isAlert: false },
  warning: { icon: 'alert-circle', fill: 'warningFill', accent: 'warning', isAlert: false },
  error: { icon: 'alert-circle', fill: 'dangerTint', accent: 'danger', isAlert: true },
  urgent: { icon: 'warning', fill: 'danger', accent: 'onDanger', isAlert: true },
} as const satisfies Record<string, SeverityStyle>;

interface NoticeProps {
  severity: keyof typeof SEVERITIES;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isBusy'>;
  children?: ReactNode;
}

export function Notice({
  severity,
  title,
  message,
  icon,
  action,
  children,
}: NoticeProps): ReactElement {
  const { icon: defaultIcon, fill, accent, isAlert } = SEVERITIES[severity];
  const isUrgent = severity === 'urgent';
  return (
    <View
      style={[
        styles.notice,
        severity === 'error' && styles.error,
        { backgroundColor: colors[fill] },
      ]}
    >
      <View accessible role={isAlert ? 'alert' : undefined} aria-live="polite" style={styles.row}>
        <Icon name={icon ?? defaultIcon} size={isUrgent ? 26 : 20} color={accent} />
        <View style={styles.texts}>
          {title ? (
            <Text variant={isUrgent ? 'heading' : 'label'} color={accent}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={isUrgent ? 'body' : 'bodySmall'} color={isUrgent ? accent : 'text'}>
              {isUrgent ? message : styleCitations(message)}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
      {action && <Button variant={isAlert ? 'dangerOutlined' : 'outlined'} isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.panel },
  error: { borderWidth: 1, borderColor: colors.dangerOutline },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
