import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from './Badge';

const TOXICITY_STYLES = {
  poisonous: { tone: 'urgent', icon: 'skull' },
  caution: { tone: 'warning', icon: 'alert-circle' },
  low_risk: { tone: 'brand', icon: 'leaf' },
  not_documented: { tone: 'neutral', icon: 'help-circle' },
} as const satisfies Record<string, Omit<BadgeProps, 'label'>>;

export function ToxicityBadge({
  toxicity,
}: {
  toxicity: keyof typeof TOXICITY_STYLES;
}): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`toxicity.${toxicity}`)} {...TOXICITY_STYLES[toxicity]} />;
}
