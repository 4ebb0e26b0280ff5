import type {PropsWithChildren} from 'react';

import {AppText} from './AppText';
import {Column} from './Stack';

/** Rows under a small heading. */
export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <Column>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
