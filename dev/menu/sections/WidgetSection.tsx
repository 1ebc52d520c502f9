import type { DevSectionProps } from '../DevSection';

export const WidgetSection: (props: DevSectionProps) => null = () => null;
