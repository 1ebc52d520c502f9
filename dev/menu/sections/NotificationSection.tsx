import type { DevSectionProps } from '../DevSection';

export const NotificationSection: (props: DevSectionProps) => null = () => null;
