import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

interface FormNoticeProps {
  isOnline: boolean;
  /** A failure that belongs to no single field. */
  errorMessage?: string;
}

export function FormNotice({ isOnline, errorMessage }: FormNoticeProps): ReactElement | null {
  if (!isOnline) return <OfflineBanner />;
  if (errorMessage === undefined) return null;
  return <Banner tone="danger" icon="alert-circle" message={errorMessage} />;
}
