import type { ReactElement, ReactNode } from 'react';

import { EmergencyButton, Notice } from '@/components';

interface DangerBannerProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function DangerBanner({ title, message, children }: DangerBannerProps): ReactElement {
  return (
    <Notice severity="urgent" icon="skull" title={title} message={message}>
      {children}
      <EmergencyButton hasLabel />
    </Notice>
  );
}
