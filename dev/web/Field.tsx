import type { ReactNode } from 'react';
import { MaterialIcon } from './MaterialIcon';

interface Props {
  icon: string;
  label: string;
  children: ReactNode;
}

export function Field({ icon, label, children }: Props) {
  return (
    <label className="field">
      <MaterialIcon name={icon} />
      <span>{label}</span>
      {children}
    </label>
  );
}
