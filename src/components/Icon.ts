import type { ComponentType } from 'react';

export interface IconProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A Lucide icon or one of our pictograms. */
export type Icon = ComponentType<IconProps>;
