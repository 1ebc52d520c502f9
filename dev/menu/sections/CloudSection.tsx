import type { DevSectionProps } from '../DevSection';

export const CloudSection: (props: DevSectionProps) => null = () => null;
