import type { ReactNode } from 'react';
import { MaterialIcon } from '../MaterialIcon';

interface Props {
  icon: string;
  title: string;
  children: ReactNode;
}

export function SystemSheet({ icon, title, children }: Props) {
  return (
    <div className="system-overlay">
      <div role="dialog" aria-label={title} className="system-sheet">
        <MaterialIcon name={icon} />
        <h2>{title}</h2>
        {children}
      </div>
    </div>
  );
}
