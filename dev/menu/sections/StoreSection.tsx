import type { DevSectionProps } from '../DevSection';

export const StoreSection: (props: DevSectionProps) => null = () => null;
