import type { PropsWithChildren, ReactElement } from 'react';

/** A T-shirt and an exclamation mark in a circle. */
const ICON_PATHS = {
  primary: 'M9 3.5 2 6.5l2 5 3-1v10h10v-10l3 1 2-5-7-3a3 3 0 0 1-6 0Z',
  danger: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm0 4.5v5.5m0 3.3v.2',
};

interface EmptyStateProps extends PropsWithChildren {
  tone: keyof typeof ICON_PATHS;
  title: string;
  message: string;
}

export function EmptyState({ tone, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <section className="empty" role="status">
      <svg className={tone} viewBox="0 0 24 24" aria-hidden>
        <path d={ICON_PATHS[tone]} />
      </svg>
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {children}
    </section>
  );
}
